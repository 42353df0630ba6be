import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with this role and accessible name, and presses it. */
export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** `label` can be followed by a badge count in the accessible name. */
export function openTab(label) {
  return pressControl('tab', new RegExp(`^${label}`));
}

/** Replaces the text of each field; `textByLabel` maps labels to text. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
