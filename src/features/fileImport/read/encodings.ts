import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** Offered when a file is not valid UTF-8. */
export const ENCODINGS = [
  { name: 'windows-1252', label: 'Windows-1252 (Excel’s plain CSV)' },
  { name: 'macintosh', label: 'Mac Roman' },
  { name: 'windows-1250', label: 'Windows-1250 (Central European)' },
  { name: 'windows-1251', label: 'Windows-1251 (Cyrillic)' },
  { name: 'utf-16le', label: 'UTF-16' },
  { name: 'utf-8', label: 'UTF-8, skipping damaged entries' },
] as const;

const SAMPLE_RADIUS = 16;

/** A decoder writes U+FFFD for invalid bytes, and UTF-16 read as 8-bit text has a NUL in each ASCII letter. */
export function isGarbled(text: string): boolean {
  return text.includes('\ufffd') || text.includes('\0');
}

/** Returns the text around the first byte that is not ASCII, as `encoding` decodes it. */
export function decodeSample(bytes: Uint8Array, encoding: string): string {
  const byteIndex = bytes.findIndex((byte) => byte === 0 || byte > 0x7f);
  // An even offset keeps UTF-16 code units aligned.
  const centerIndex = byteIndex - (byteIndex % 2);
  const sampleBytes = bytes.subarray(Math.max(0, centerIndex - SAMPLE_RADIUS), centerIndex + SAMPLE_RADIUS);
  return legacyHookDecode(sampleBytes, encoding).replace(/\0/g, '\ufffd').replace(/\s+/g, ' ').trim();
}
