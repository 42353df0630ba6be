import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Searches `directory` recursively. */
export function findFiles(directory: string, pathPattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => join(directory, relativePath))
    .filter((path) => pathPattern.test(path));
}

/** Adds `path` to the error of a parser that does not name it. */
export function parseFile<Result>(path: string, parse: (text: string) => Result): Result {
  try {
    return parse(readText(path));
  } catch (error) {
    throw new Error(`${path} does not parse: ${String(error)}`, { cause: error });
  }
}

function listDescendants(nodes: unknown[]): XmlElement[] {
  return nodes
    .filter((node) => node instanceof XmlElement)
    .flatMap((element) => [element, ...listDescendants(element.children)]);
}

/** Returns every element of the file. Throws unless the XML is well-formed. */
export function readXmlElements(path: string): XmlElement[] {
  return listDescendants(parseFile(path, parseXml).children);
}
