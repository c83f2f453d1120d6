import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

/** The picker's copy in the app's cache. */
export const readPicked = ({ uri }: DocumentPickerAsset): Pick<File, "text" | "delete"> =>
  new File(uri);
