export interface HandOut {
  /** Opens the share sheet with a JSON file. A browser downloads it. */
  file(name: string, json: string): Promise<void>;
  /** Opens the share sheet with some text. A browser without one copies it, and says so. */
  text(message: string): Promise<"shared" | "copied">;
  /** Deletes files that were written for sharing. */
  tidyUp(): void;
}
