/** Receipt images, as JPEG bytes. An id contains only letters, digits, `-` and `_`. */
export interface MediaStore {
  put(id: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when this phone does not hold the image. */
  get(id: string): Promise<Uint8Array | null>;
  /** Like `get`, but resolves to a URI that an image component can display. */
  getUri(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
  listIds(): Promise<string[]>;
}
