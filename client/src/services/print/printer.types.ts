export interface Printer {
  /** Where a printed page finds the app's typeface. */
  fontUrl(): Promise<string>;
  /** Opens the system's print dialog, which can also save a PDF. Closing it is no failure. */
  print(html: string): Promise<void>;
}
