/** A file in the app's private storage. It survives restarts until `deleteFile` removes it. */
export interface LocalFile {
  /** Persist this rather than a URI: on iOS the app's directory moves with every update. */
  fileName: string;
  contentType: string;
  byteLength: number;
}

export interface LocalPhoto extends LocalFile {
  width: number;
  height: number;
}

export interface Files {
  /** A URI that an image view or the audio player can open. */
  getUri(file: LocalFile): string;
  readBytes(file: LocalFile): Promise<Uint8Array<ArrayBuffer>>;
  deleteFile(file: LocalFile): Promise<void>;
}

/** Photos are upright JPEGs of at most 2048 px a side. Request the permission before calling either method. */
export interface PhotoPicker {
  /** Resolves with no photos when the member cancels. */
  pickPhotos(maxPhotoCount: number): Promise<LocalPhoto[]>;
  takePhoto(): Promise<LocalPhoto | null>;
}
