import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { HandOut } from "./handOut.types";

const folder = () => new Directory(Paths.cache, "exports");

export const handOut: HandOut = {
  // The file stays for now: on Android the other app reads it after the sheet has closed.
  async file(name, json) {
    handOut.tidyUp();
    folder().create();
    const file = new File(folder(), name);
    file.create();
    file.write(json);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
  async text(message) {
    await Share.share({ message });
    return "shared";
  },
  tidyUp() {
    if (folder().exists) folder().delete();
  },
};
