/** Upright, re-encoded and free of metadata, at both of the sizes in `PHOTO_LIMIT`. */
export interface PickedPhoto {
  extension: 'jpg' | 'png';
  full: Uint8Array;
  preview: Uint8Array;
}

export interface PhotoPicker {
  /** Null when canceled. */
  pick(): Promise<PickedPhoto | null>;
}
