/** `copied` means that the browser has no share sheet, so the text went to the clipboard. */
export type ShareOutcome = 'shared' | 'copied' | 'dismissed';

export interface TextFile {
  /** With its extension, such as `sales.csv`. */
  name: string;
  /** Written as UTF-8, exactly as given, a leading byte order mark included. */
  text: string;
  mimeType: string;
}
