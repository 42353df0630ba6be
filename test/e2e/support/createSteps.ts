import { fillFields, pressButton } from './preview';

/**
 * Returns a function that runs `steps` on a page. Each step is the name of a button to press, or the text
 * by label of fields to fill.
 */
export function createSteps(...steps) {
  return async (page) => {
    for (const step of steps) {
      const isButtonName = typeof step === 'string' || step instanceof RegExp;
      await (isButtonName ? pressButton(page, step) : fillFields(page, step));
    }
  };
}
