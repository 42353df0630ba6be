import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';

const CONTROL_SELECTOR =
  'input, textarea, button, [role=button], [role=tab], [role=switch], [role=checkbox], [role=radio], [role=slider]';
/** 48 dp, less rounding. */
const MIN_TARGET_SIZE = 47.5;

/** Counts the pixels of the viewport whose green or blue channel is above 0. */
export async function countNonRedPixels(page) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (pixels[offset + 1] > 0 || pixels[offset + 2] > 0) pixelCount += 1;
  }
  return pixelCount;
}

/** Lists the serious and critical axe violations, which include controls without a name. */
export async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().include('#phone').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
    );
}

export function listSmallControls(page) {
  return page
    .locator('#phone')
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .map((control) => ({
            name: control.ariaLabel ?? control.textContent,
            box: control.getBoundingClientRect(),
          }))
          .filter(({ box }) => Math.min(box.width, box.height) < minSize)
          .map(({ name, box }) => `${name}: ${box.width} × ${box.height}`),
      MIN_TARGET_SIZE,
    );
}

/** Returns a list that receives console errors and warnings, exceptions, and requests to other origins. */
export function collectProblems(page, baseURL) {
  const problems = [];
  page.on(
    'console',
    (message) => ['error', 'warning'].includes(message.type()) && problems.push(message.text()),
  );
  page.on('pageerror', (error) => problems.push(String(error)));
  page.on(
    'request',
    (request) => new URL(request.url()).origin !== baseURL && problems.push(`Request to ${request.url()}`),
  );
  return problems;
}
