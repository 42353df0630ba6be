import { decode } from 'html-entities';
import { SaxesParser } from 'saxes';
import { ImportError } from '../importError';
import type { ProgressCallback } from '../importFormat';

const CHUNK_LENGTH = 32_768;

/** Element names have no namespace prefix. `depth` is 0 for the root element. */
export interface XmlVisitor {
  enterElement(name: string, depth: number, attributes: Record<string, string>): void;
  exitElement(name: string, depth: number): void;
  visitText(text: string): void;
}

/** Files from web pages use HTML entities, such as `&nbsp;`, that XML does not define. */
const HTML_ENTITIES = new Proxy<Record<string, string>>(
  {},
  { get: (_target, name) => decode(`&${String(name)};`, { scope: 'strict' }) },
);

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/**
 * Parses `xml` in chunks and throws `ImportError` unless it is well-formed. The parser must not slice the
 * rest of its input for each node: Hermes copies every slice, which makes the time quadratic.
 */
export async function streamXml(
  xml: string,
  visitor: XmlVisitor,
  onProgress: ProgressCallback,
): Promise<void> {
  const parser = new SaxesParser();
  let depth = 0;
  let isAtEnd = false;

  parser.ENTITIES = HTML_ENTITIES;
  parser.on('text', visitor.visitText);
  parser.on('cdata', visitor.visitText);
  parser.on('opentag', ({ name, attributes }) => {
    visitor.enterElement(getLocalName(name), depth++, attributes);
  });
  parser.on('closetag', ({ name }) => visitor.exitElement(getLocalName(name), --depth));
  parser.on('error', () => {
    throw isAtEnd ? new ImportError('truncated') : new ImportError('malformedXml', `line ${parser.line}`);
  });

  for (let startIndex = 0; startIndex < xml.length; startIndex += CHUNK_LENGTH) {
    await onProgress(startIndex / xml.length);
    parser.write(xml.slice(startIndex, startIndex + CHUNK_LENGTH));
  }
  isAtEnd = true;
  parser.close();
}
