export interface Printer {
  /** Lays out a self-contained HTML page on US Letter with margins, and returns the PDF's bytes. */
  printToPdf(html: string): Promise<Uint8Array>;
}
