import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { extractDocuments } from './extractDocuments';

/** Offered when a file is not valid UTF-8. */
export const ENCODING_LABELS: Record<string, string> = {
  'windows-1252': 'Windows-1252 (Excel’s plain CSV)',
  macintosh: 'Mac Roman',
  'windows-1250': 'Windows-1250 (Central European)',
  'windows-1251': 'Windows-1251 (Cyrillic)',
  'utf-16le': 'UTF-16',
  'utf-8': 'UTF-8, skipping damaged entries',
};

const SAMPLE_RADIUS = 16;

/** Each `sample` is the text around the first byte that is not ASCII, as that encoding decodes it. */
export function listEncodingOptions(
  fileBytes: Uint8Array,
): { name: string; label: string; sample: string }[] {
  const [bytes = fileBytes] = extractDocuments(fileBytes);
  const byteIndex = bytes.findIndex((byte) => byte === 0 || byte > 0x7f);
  // An even offset keeps UTF-16 code units aligned.
  const centerIndex = byteIndex - (byteIndex % 2);
  const sampleBytes = bytes.subarray(Math.max(0, centerIndex - SAMPLE_RADIUS), centerIndex + SAMPLE_RADIUS);
  const entries = Object.entries(ENCODING_LABELS).filter(
    ([name]) => name !== 'utf-16le' || bytes.includes(0),
  );
  return entries.map(([name, label]) => {
    const text = legacyHookDecode(sampleBytes, name)
      .replace(/[\0\ufffd]/g, '?')
      .replace(/\s+/g, ' ');
    return { name, label, sample: `…${text.trim()}…` };
  });
}
