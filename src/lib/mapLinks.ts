const LINK = /(?:https?:\/\/|geo:|\b(?:[\w-]+\.)*(?:google|goo|apple|openstreetmap|osm)\.[a-z.]+\/)\S+/i;
const SHORTENED_LINK =
  /^(?:https?:\/\/)?(?:www\.)?(?:maps\.app\.goo\.gl|goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?\/p|(?:osm|openstreetmap)\.org\/go|bit\.ly|tinyurl\.com)\//i;

/** Each captures one text with both values, or the two values. A marker precedes the viewport center. */
const COORDINATE_PATTERNS = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=([^&#]+).*&mlon=([^&#]+)/,
  /[?&](?:coordinate|destination|daddr)=([^&#(]+)/,
  // In an Apple link with `ll`, `q` is the label of the marker.
  /maps\.apple\.com.*[?&]ll=([^&#]+)/,
  /[?&](?:q|query)=(?:loc:)?([^&#(]+)/,
  /\/maps\/(?:place|search)\/([^/?]+)/,
  /\/maps\/dir\/(?:[^/@?]*\/)*([^/@?]+)/,
  /[?&](?:ll|center)=([^&#]+)/,
  /[?&]lat=([^&#]+).*&lon=([^&#]+)/,
  // The viewport of a route is centered between its ends, so it is not a destination.
  /^(?!.*\/maps\/dir\/).*\/@(-?[\d.]+),(-?[\d.]+)/,
  /[#&]map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
  // Android writes `geo:0,0?q=address` for a location without coordinates.
  /^geo:(?!0,0\?)(-?[\d.]+),(-?[\d.]+)/i,
];

/** Returns the first URL or `geo:` URI in `text`. */
export function findLink(text: string): string | null {
  return LINK.exec(text)?.[0] ?? null;
}

export function isShortenedLink(link: string): boolean {
  return SHORTENED_LINK.test(link);
}

function decodeLink(link: string): string {
  const spacedLink = link.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(spacedLink);
  } catch {
    // A link that is cut inside a percent escape can still contain its coordinates.
    return spacedLink;
  }
}

/** Returns the parts of a Google, Apple, OpenStreetMap or `geo:` link that may be coordinates, best first. */
export function extractCoordinateTexts(link: string): string[] {
  const decodedLink = decodeLink(link);
  return COORDINATE_PATTERNS.flatMap((pattern) => pattern.exec(decodedLink)?.slice(1).join(', ') ?? []);
}
