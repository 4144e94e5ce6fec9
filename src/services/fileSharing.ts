export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Produces the content in chunks, so a large file is never in memory as a whole. */
  writeContent(writeChunk: (chunk: Uint8Array) => void): Promise<void> | void;
}

export interface FileSharing {
  /** Opens the share sheet and resolves when it closes. Neither platform reports whether the user sent the file. */
  shareFile(file: OutgoingFile): Promise<void>;
}
