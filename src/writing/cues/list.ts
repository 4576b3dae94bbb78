/** Cues are written as running text, parted by commas. */
export function list(text: string): string[] {
  return text.normalize('NFC').split(/,\s+/);
}
