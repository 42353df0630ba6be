import { act, screen } from '@testing-library/react-native';
import { buildItem } from '../builders/buildItem';
import { renderApp } from '../support/renderApp';

test('200 rapid stepper taps give the exact quantity', async () => {
  const { dependencies } = await renderApp({ items: [buildItem({ name: 'Rice', quantity: 0.1 })] });
  const increaseButton = await screen.findByRole('button', { name: 'Increase Rice' });
  const decreaseButton = screen.getByRole('button', { name: 'Decrease Rice' });

  // fireEvent waits for each tap's commit. These taps are all queued before the first one commits.
  await act(() => {
    for (let tapIndex = 1; tapIndex <= 200; tapIndex++) {
      const button = tapIndex % 4 === 0 ? decreaseButton : increaseButton;
      button.props.onClick({ nativeEvent: {} });
    }
  });

  expect(await screen.findByRole('button', { name: 'Set Rice, now 100.1' })).toBeOnTheScreen();
  expect(dependencies.databaseFile.query('SELECT quantity FROM items')).toEqual([{ quantity: 100.1 }]);
});
