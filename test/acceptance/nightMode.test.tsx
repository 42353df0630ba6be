import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { createDataset } from '../../dev/datasets/createDataset';
import { CURRENT_DATE } from '../fakes/createTestDependencies';
import { openTab, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const GREEN_AND_BLUE_MASK = 0x00ffff;
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Lists the colors in the styles and props of the host elements, as ARGB integers. */
function listRenderedColors() {
  return screen.container
    .queryAll(() => true)
    .flatMap(({ props }) => Object.entries({ ...props, ...StyleSheet.flatten(props.style) }))
    .filter(([name, value]) => /color$|^(fill|stroke)$/i.test(name) && value)
    .map(([, value]) => value.payload ?? processColor(value))
    .filter((color) => typeof color === 'number');
}

test('check 12: every tab works without the network and renders only red and black at night', async () => {
  const networkSpy = jest.fn();
  for (const name of NETWORK_GLOBALS) globalThis[name] = networkSpy;
  await renderApp(createDataset('sample', CURRENT_DATE));
  const hasGreenOrBlue = (color) => (color & GREEN_AND_BLUE_MASK) !== 0;
  expect(listRenderedColors().some(hasGreenOrBlue)).toBe(true);

  await pressControl('switch', 'Night mode');

  const textByTab = {
    Inventory: 'Black beans',
    Maintenance: '10 days overdue',
    'Camp Log': 'Save here',
    Solar: '3.3 days',
    Tools: 'Flashlight',
  };
  for (const [tab, text] of Object.entries(textByTab)) {
    await openTab(tab);
    await screen.findByText(text);
    expect(listRenderedColors().filter(hasGreenOrBlue)).toEqual([]);
  }
  expect(networkSpy).not.toHaveBeenCalled();
});
