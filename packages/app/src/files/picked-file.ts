export interface PickedFile {
  name: string;
  /** For showing it, or on a phone for copying it. It lasts only while the app runs. */
  uri: string;
  /** The `body` of an upload. */
  blob: Blob;
}

export type PhotoSource = 'camera' | 'library';

/** Enough for the digits on a scale ticket that fills a third of the frame. */
export const PHOTO_EDGE = 2048;
export const PHOTO_QUALITY = 0.8;
