import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/support/interactions';
import { renderTool } from '../../../../test/support/renderTool';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function findScreenLight() {
  return screen.findByLabelText('Screen light');
}

test('turns the torch on with the second tap from the Tools tab', async () => {
  const { torch } = await renderTool('Flashlight');

  await pressControl('switch', 'Flashlight');

  expect(torch.isOn).toBe(true);
  expect(screen.getByRole('switch', { name: 'Flashlight' })).toBeChecked();
});

test('follows the torch when the system turns it off', async () => {
  const { torch } = await renderTool('Flashlight');
  await pressControl('switch', 'Flashlight');

  await act(() => torch.setTorch(false));

  expect(screen.getByRole('switch', { name: 'Flashlight' })).not.toBeChecked();
});

test('falls back to a white screen light at full brightness when the torch fails', async () => {
  const { display } = await renderTool('Flashlight', {}, ({ torch }) => (torch.isAvailable = false));

  await pressControl('switch', 'Flashlight');

  expect(await findScreenLight()).toHaveStyle({ backgroundColor: '#FFFFFF' });
  expect(display.setBrightness.mock.calls).toEqual([[1]]);
});

test('shows a toast when the torch does not turn off', async () => {
  const { torch } = await renderTool('Flashlight');
  await pressControl('switch', 'Flashlight');
  torch.isAvailable = false;

  await pressControl('switch', 'Flashlight');

  expect(await screen.findByText(/^The flashlight did not turn off/)).toBeOnTheScreen();
});

test('the screen light is red in night mode and offers no white', async () => {
  await renderTool('Flashlight');
  await pressControl('switch', 'Night mode');

  await pressButton('Screen light');

  expect(await findScreenLight()).toHaveStyle({ backgroundColor: '#FF0000' });
  expect(screen.queryByRole('radio', { name: 'White' })).toBeNull();
});

test('the screen light can start red in day mode', async () => {
  await renderTool('Flashlight');

  await pressControl('radio', 'Red');
  await pressButton('Screen light');

  expect(await findScreenLight()).toHaveStyle({ backgroundColor: '#FF0000' });
});

test('a screen reader can dim the screen light', async () => {
  const { display } = await renderTool('Flashlight');
  await pressButton('Screen light');

  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(display.setBrightness).toHaveBeenLastCalledWith(0.95);
  expect(display.restoreBrightness).not.toHaveBeenCalled();
});

test.each([
  ['on "Turn off"', () => pressButton('Turn off')],
  ['on the back button', ({ backButton }) => act(() => backButton.press())],
  ['in the background', ({ setIsInForeground }) => setIsInForeground(false)],
])('restores the brightness and releases keep-awake %s', async (_situation, endScreenLight) => {
  const tool = await renderTool('Flashlight');
  await pressButton('Screen light');

  await endScreenLight(tool);

  expect(tool.display.restoreBrightness).toHaveBeenCalledTimes(1);
  expect(tool.display.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('raises the brightness again after returning to the foreground', async () => {
  const { display, setIsInForeground } = await renderTool('Flashlight');
  await pressButton('Screen light');

  await setIsInForeground(false);
  await setIsInForeground(true);

  expect(display.setBrightness.mock.calls).toEqual([[1], [1]]);
});
