/** A decoder writes U+FFFD for invalid bytes, and UTF-16 read as 8-bit text has a NUL in each ASCII letter. */
export function isGarbled(text: string): boolean {
  return text.includes('\ufffd') || text.includes('\0');
}
