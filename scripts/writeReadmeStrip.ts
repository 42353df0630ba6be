/** Joins a few screenshots of `npm run screenshots` into the picture of the README. */
import sharp from 'sharp';

const OUTPUT_PATH = 'docs/screenshots.png';
const SCREENSHOT_NAMES = [
  'day/inventory-filled',
  'day/maintenance-filled',
  'day/campsites-filled',
  'day/solar-deficit',
  'night/level-trailer',
  'night/compass-true-north',
];

const inputPaths = SCREENSHOT_NAMES.map((name) => `screenshots/${name}.png`);
void sharp(inputPaths, { join: { across: inputPaths.length, shim: 16, background: '#D8D2C0' } })
  .png({ palette: true })
  .toFile(OUTPUT_PATH);
