/** Makes sure that one copy of the app at a time writes to the storage. */
export interface SoleWriter {
  /** Resolves when this copy may write. `onLost` is called if another copy takes over. */
  claim(onLost: () => void): Promise<void>;
  /** Takes the storage back, starting again from what the other copy wrote. */
  reclaim(): void;
}
