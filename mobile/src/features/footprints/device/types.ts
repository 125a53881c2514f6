export interface PictureSharing {
  /** Whether the system has a share sheet that takes files. */
  hasSheet(): boolean;
  /**
   * Opens the sheet with a PNG, or downloads it where there is none. False if the sheet didn't
   * open: a browser allows it only for a moment after a tap.
   */
  handOver(dataUri: string, fileName: string): Promise<boolean>;
}
