/** The system's share sheet. */

export interface Sharing {
  /**
   * Offers files of one type, under their own names; paths are as in `Files`. It resolves when
   * the sheet closes, shared or not. The app that was chosen may go on reading after that.
   */
  share(paths: string[], mimeType: string): Promise<void>;
}
