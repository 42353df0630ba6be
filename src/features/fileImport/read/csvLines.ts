/** Matches up to the last character that is neither whitespace nor a delimiter, in linear time. */
const DATA_PREFIX = /^[^]*[^\s,;|]/;

/** Returns the first `lineCount` lines of `text` with their line breaks, without scanning the rest. */
export function sliceLines(text: string, lineCount: number): string {
  const lineBreak = /\r\n?|\n/g;
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex += 1) {
    if (!lineBreak.test(text)) return text;
  }
  return text.slice(0, lineBreak.lastIndex);
}

/** Excel writes up to a million rows of delimiters after the data when whole columns are formatted. */
export function removeTrailingEmptyRows(text: string): string {
  const dataLength = DATA_PREFIX.exec(text)?.[0].length ?? 0;
  return text.slice(0, dataLength + sliceLines(text.slice(dataLength), 1).length);
}
