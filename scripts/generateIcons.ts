import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

type Layer = 'background' | 'foreground' | 'monochrome';

/** A square of the layers' canvas, in dp. */
interface Crop {
  x: number;
  y: number;
  size: number;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ICON_PATH = 'ios/RVCampingOrganizer/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const FULL_CANVAS: Crop = { x: 0, y: 0, size: 108 };
const VISIBLE_AREA: Crop = { x: 18, y: 18, size: 72 };
const TRAILER_BOUNDS: Crop = { x: 27, y: 24, size: 56 };

function renderLayers(layers: Layer[], { x, y, size }: Crop, pixelSize: number, cornerRadius = 0): Sharp {
  const content = layers.map((layer) =>
    readFileSync(`assets/icon/${layer}.svg`, 'utf8').replace('<svg', '<svg width="108" height="108"'),
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${x} ${y} ${size} ${size}">
        <clipPath id="crop"><rect x="${x}" y="${y}" width="${size}" height="${size}" rx="${cornerRadius}" /></clipPath>
        <g clip-path="url(#crop)">${content.join('')}</g>
      </svg>`,
    ),
  );
}

async function writePng(image: Sharp, path: string): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function writeAndroidIcons(density: string, pixelsPerDp: number): Promise<void> {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  for (const layer of ['background', 'foreground', 'monochrome'] as const) {
    const image = renderLayers([layer], FULL_CANVAS, FULL_CANVAS.size * pixelsPerDp);
    await writePng(image, `${mipmapDirectory}/ic_launcher_${layer}.png`);
  }
  // Android 7 has no adaptive icons.
  const legacyIcon = renderLayers(['background', 'foreground'], VISIBLE_AREA, 48 * pixelsPerDp, 14);
  await writePng(legacyIcon, `${mipmapDirectory}/ic_launcher.png`);

  const notificationIcon = renderLayers(['monochrome'], TRAILER_BOUNDS, 24 * pixelsPerDp);
  await writePng(notificationIcon, `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`);
}

async function writeIcons(): Promise<void> {
  // Xcode derives the other sizes from this one. The App Store rejects an alpha channel.
  await writePng(renderLayers(['background', 'foreground'], VISIBLE_AREA, 1024).removeAlpha(), IOS_ICON_PATH);
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP))
    await writeAndroidIcons(density, pixelsPerDp);
}

void writeIcons();
