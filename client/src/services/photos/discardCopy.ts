import { File, Paths } from "expo-file-system";

/** The picker and the resizer each leave a copy of the photo in the app's cache. */
export function discardCopy(uri: string): void {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {
    // The system clears the cache in its own time.
  }
}
