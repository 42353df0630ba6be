import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildItem } from '../../test/builders/buildItem';
import { fillFields, openTab, pressButton, pressControl } from '../../test/support/interactions';
import { renderApp } from '../../test/support/renderApp';

const KEYBOARD_EVENT = {
  duration: 0,
  easing: 'keyboard',
  endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 },
};

function findHostElements(predicate) {
  return screen.container.queryAll((element) => predicate(element.props));
}

describe.each([
  { os: 'ios', keyboardShowEvent: 'keyboardWillShow', nightSelectionColor: '#FF0000' },
  { os: 'android', keyboardShowEvent: 'keyboardDidShow', nightSelectionColor: '#FF000055' },
])('on $os', ({ os, keyboardShowEvent, nightSelectionColor }) => {
  let replacedOs;
  beforeEach(() => {
    replacedOs = jest.replaceProperty(Platform, 'OS', os);
  });
  afterEach(() => replacedOs.restore());

  test('pads the app by the height of the keyboard', async () => {
    await renderApp();
    const container = screen.getByTestId('keyboard-avoiding-view');
    await fireEvent(container, 'layout', {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
    });

    await act(async () => DeviceEventEmitter.emit(keyboardShowEvent, KEYBOARD_EVENT));

    expect(container).toHaveStyle({ paddingBottom: 344 });
  });

  test('hides the tab bar while the keyboard is visible', async () => {
    await renderApp();

    await act(async () => DeviceEventEmitter.emit(keyboardShowEvent, KEYBOARD_EVENT));

    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });

  test('gives text inputs a red selection and a dark keyboard at night', async () => {
    await renderApp({ items: [buildItem()] });

    await pressControl('switch', 'Night mode');

    expect(screen.getByLabelText('Search items or bins').props).toMatchObject({
      selectionColor: nightSelectionColor,
      keyboardAppearance: 'dark',
    });
  });

  test('hides the system bars at night', async () => {
    await renderApp();

    await pressControl('switch', 'Night mode');

    expect(
      findHostElements(
        (props) => props.statusBarHidden && props.navigationBarHidden && props.homeIndicatorHidden,
      ),
    ).toHaveLength(1);
  });
});

describe('back navigation', () => {
  async function openEditedForm() {
    const context = await renderApp();
    await pressButton('Add item');
    await fillFields({ Name: 'Tea' });
    return context;
  }

  test('the hardware back button closes a sheet', async () => {
    const { dependencies } = await renderApp({ items: [buildItem()] });
    await pressButton('Any bin');

    await act(async () => dependencies.backButton.press());

    expect(screen.queryByText('Filter by bin')).not.toBeOnTheScreen();
  });

  test('the hardware back button cancels a dialog and keeps the input', async () => {
    const { dependencies } = await openEditedForm();
    await pressButton('Back');

    await act(async () => dependencies.backButton.press());

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
  });

  test('the hardware back button asks before it closes a sheet with unsaved input', async () => {
    const { dependencies } = await renderApp({ items: [buildItem()] });
    await pressButton(/^Set Rice/);
    await fillFields({ Quantity: '9' });

    await act(async () => dependencies.backButton.press());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('the iOS back swipe is prevented and asks when a form has unsaved input', async () => {
    await openEditedForm();
    const [nativeScreen] = findHostElements((props) => props.preventNativeDismiss);

    await fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('Discard leaves the form', async () => {
    await openEditedForm();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  });
});

test('the return key focuses the next field', async () => {
  await renderApp();
  await pressButton('Add item');

  await fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  await waitFor(() =>
    expect(TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label']).toBe('Quantity'),
  );
});

test('the header clears the top inset', async () => {
  const getDefaultInsets = useSafeAreaInsets.getMockImplementation();
  useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  await renderApp();
  const header = screen.getByTestId('header');
  useSafeAreaInsets.mockImplementation(getDefaultInsets);

  expect(header).toHaveStyle({ paddingTop: 69 });
});

test('a stepper triggers haptic feedback', async () => {
  const { dependencies } = await renderApp({ items: [buildItem()] });

  await pressButton('Increase Rice');

  expect(dependencies.haptics.trigger).toHaveBeenCalledWith('selection');
});

test('a checkbox triggers haptic feedback', async () => {
  const { dependencies } = await renderApp();
  await openTab('Tools');
  await pressButton(/^Departure checklist/);

  await pressControl('checkbox', 'Gas off');

  expect(dependencies.haptics.trigger).toHaveBeenCalledWith('selection');
});

describe('currentDate', () => {
  const ITEM_EXPIRING_ON_CURRENT_DATE = buildItem({ expiry: '2027-05-14' });

  test('updates at local midnight', async () => {
    const { dependencies } = await renderApp({ items: [ITEM_EXPIRING_ON_CURRENT_DATE] }, ({ clock }) =>
      clock.setNow('2027-05-14T23:59:59.900'),
    );

    dependencies.clock.setNow('2027-05-15T00:00:00');

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  test('updates when the app returns to the foreground', async () => {
    const { dependencies } = await renderApp({ items: [ITEM_EXPIRING_ON_CURRENT_DATE] });
    await act(async () => dependencies.appLifecycle.setIsInForeground(false));

    dependencies.clock.setNow('2027-05-16T08:00:00');
    await act(async () => dependencies.appLifecycle.setIsInForeground(true));

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });
});
