import { act, screen } from '@testing-library/react-native';
import { openTab, pressButton } from './interactions';
import { createMotionDriver } from './motionDriver';
import { renderApp } from './renderApp';

/** Starts the app and opens the tile `toolName` of the Tools tab. */
export async function renderTool(toolName, dataset = {}, configure = undefined) {
  const { dependencies } = await renderApp(dataset, configure);
  await openTab('Tools');
  await pressButton(new RegExp(`^${toolName}`));
  const emitSamples = createMotionDriver(dependencies.motion);
  return {
    ...dependencies,
    emitOrientation: (orientation, durationMs) => act(() => emitSamples(orientation, durationMs)),
    setIsInForeground: (value) => act(() => dependencies.appLifecycle.setIsInForeground(value)),
  };
}

/** Returns the text of each element that React renders during `action`, which gives it a new props object. */
export async function listRenderedTexts(action) {
  const previousProps = new Set(screen.getAllByText(/./).map((element) => element.props));
  await action();
  return screen
    .getAllByText(/./)
    .filter((element) => !previousProps.has(element.props))
    .map((element) => element.children.join('').replace(/\s/g, ' '));
}
