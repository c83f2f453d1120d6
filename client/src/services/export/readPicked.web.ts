import type { DocumentPickerAsset } from "expo-document-picker";

/** A browser hands over the file itself, so there is no copy to delete. */
export const readPicked = ({ file }: DocumentPickerAsset) => ({
  text: async () => (await file?.text()) ?? "",
  delete: () => undefined,
});
