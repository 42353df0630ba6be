/** The preview's clock starts here: an evening in May, Mountain Time. */
const START_TIME = '2027-05-14T18:17:00-06:00';

/** `query` holds the preview's query parameters. */
export async function openPreview(page, query = {}) {
  await page.goto(`/?${new URLSearchParams({ now: START_TIME, ...query })}`);
}

/** A string `name` must match the whole accessible name. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function pressControl(page, role, name) {
  return getControl(page, role, name).click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

/** `label` can be followed by a badge count in the accessible name. */
export function openTab(page, label) {
  return pressControl(page, 'tab', new RegExp(`^${label}`));
}

/** Deferred renders and list measurements finish within a few frames of a change. */
export function waitForIdle(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() =>
          requestIdleCallback(() => requestAnimationFrame(resolve), { timeout: 500 }),
        ),
      ),
  );
}

/** Replaces the text of each field, and waits until the rows of a search have moved. */
export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel))
    await getControl(page, 'textbox', label).fill(text);
  await waitForIdle(page);
}

/** Presses the button and answers the file chooser that it opens. `content` is a string or a Buffer. */
export async function chooseFile(page, buttonName, fileName, content) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooserPromise
  ).setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
