import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Asset } from "expo-asset";
import type { Printer } from "./printer.types";

const FRAME_ID = "printed-page";

/** In a browser expo-print ignores its HTML and prints the app's screen, so a frame holds the page. */
export const printer: Printer = {
  fontUrl: async () => new URL(Asset.fromModule(Nunito_700Bold).uri, location.href).href,
  async print(html) {
    // The last frame stays until now, since a phone's browser reads it after `print` has returned.
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, srcdoc: html });
    frame.sandbox.add("allow-same-origin", "allow-modals");
    frame.style.cssText = "position: fixed; top: 0; visibility: hidden";
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },
};
