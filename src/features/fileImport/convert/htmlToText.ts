import { decode } from 'html-entities';

/** Only known elements count, so that plain text such as `<20 ft` or `<see map>` is kept. */
const HTML_MARKUP =
  /<\/?(?:a|b|body|br|center|div|em|font|h[1-6]|hr|html|i|img|li|ol|p|script|span|strong|style|table|td|tr|u|ul)(?:\s[^<>]*)?\/?>/i;
const HIDDEN_CONTENT = /<(head|script|style)\b[^<>]*>[^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)/gi;
const LINK = /<a\s[^<>]*?href=["'](https?:[^"'<>]+)["'][^<>]*>([^<>]*)<\/a>/gi;
const LINE_BREAK_TAG = /<\/?(?:br|div|h[1-6]|hr|li|p|tr)\b[^<>]*>/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
const TAG = /<[/!?]?[a-z][^<>]*>/gi;

function formatLink(_element: string, url: string, label: string): string {
  return label.trim() === url ? url : `${label} (${url})`;
}

/** Converts a description that may be HTML to plain text, keeping its line breaks and link addresses. */
export function convertHtmlToText(description: string): string {
  if (!HTML_MARKUP.test(description)) {
    return description.includes('&') ? decode(description, { scope: 'strict' }) : description;
  }
  const text = description
    .replace(HIDDEN_CONTENT, '')
    .replace(LINK, formatLink)
    .replace(LINE_BREAK_TAG, '\n')
    .replace(CELL_END_TAG, ' ')
    .replace(TAG, '');
  return decode(text, { scope: 'strict' })
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}
