/** Tiles the screenshots of each variant into labelled sheets. An optional argument filters by name prefix. */
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = 'screenshots';
const SHEET_DIRECTORY_NAME = 'sheets';
const OUTPUT_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, SHEET_DIRECTORY_NAME);
const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 10;
const LABEL_HEIGHT = 26;
const BACKGROUND = '#8A8F86';

function createLabelledImage(filePath: string): Promise<Buffer> {
  const label = `<svg width="320" height="${LABEL_HEIGHT}"><text y="18" font-family="sans-serif" font-size="15">${path.parse(filePath).name}</text></svg>`;
  return sharp(filePath)
    .extend({ top: LABEL_HEIGHT, right: 12, bottom: 6, background: BACKGROUND })
    .composite([{ input: Buffer.from(label), top: 0, left: 0 }])
    .toBuffer();
}

async function writeSheet(filePaths: string[], outputPath: string): Promise<void> {
  const images = await Promise.all(filePaths.map(createLabelledImage));
  const sheet =
    images.length === 1
      ? sharp(images[0])
      : sharp(images, { join: { across: Math.min(COLUMN_COUNT, images.length), background: BACKGROUND } });
  await sheet.png().toFile(outputPath);
  console.log(outputPath);
}

async function writeContactSheets(namePrefix: string): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);
  for (const variant of readdirSync(SCREENSHOT_DIRECTORY).filter((name) => name !== SHEET_DIRECTORY_NAME)) {
    const filePaths = readdirSync(path.join(SCREENSHOT_DIRECTORY, variant))
      .filter((fileName) => fileName.startsWith(namePrefix))
      .map((fileName) => path.join(SCREENSHOT_DIRECTORY, variant, fileName));
    for (let index = 0; index * SCREENSHOTS_PER_SHEET < filePaths.length; index += 1) {
      const sheetFilePaths = filePaths.slice(
        index * SCREENSHOTS_PER_SHEET,
        (index + 1) * SCREENSHOTS_PER_SHEET,
      );
      await writeSheet(
        sheetFilePaths,
        path.join(OUTPUT_DIRECTORY, `${variant}-${String(index + 1).padStart(2, '0')}.png`),
      );
    }
  }
}

void writeContactSheets(process.argv[2] ?? '');
