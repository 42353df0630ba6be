import { pressButton } from './preview';

/** Returns a scenario's `run` that presses these buttons in order. */
export function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}
