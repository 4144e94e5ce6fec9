export type ImageSource = 'camera' | 'library';

/** An upright JPEG, resized for storage. */
export interface PickedImage {
  /** A temporary copy of `bytes`. */
  uri: string;
  bytes: Uint8Array;
}

export type ImagePickResult = { status: 'picked'; image: PickedImage } | { status: 'cancelled' | 'denied' };

export interface ImagePicker {
  /** Asks for the camera permission when `source` needs it. Rejects when the image cannot be decoded. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
}
