import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printAsync } from "expo-print";
import type { Printer } from "./printer.types";

/** 12 mm in points. iOS takes its margins from here, and Android from the page's own style. */
const MARGIN = 34;

export const printer: Printer = {
  // iOS prints from a web view that may not read the app's files.
  async fontUrl() {
    const { localUri, uri } = await Asset.fromModule(Nunito_700Bold).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
  },
  async print(html) {
    const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
    await printAsync({ html, margins }).catch((error: { code?: string }) => {
      // How iOS says that the dialog was closed.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    });
  },
};
