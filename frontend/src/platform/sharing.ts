export interface TextFile {
  fileName: string;
  contentType: string;
  content: string;
}

/** The ways that content leaves the app. */
export interface Sharing {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  /**
   * Writes a temporary file, opens the share sheet, then deletes the file. Resolves with true when the share is
   * confirmed. Most Android apps confirm nothing, so false does not prove a cancellation.
   */
  shareTextFile(file: TextFile): Promise<boolean>;
  /** Opens a web, `tel:` or `mailto:` URL in the app that handles it. */
  openExternalUrl(url: string): Promise<void>;
}
