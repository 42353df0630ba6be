import { screen, waitFor } from '@testing-library/react-native';
import { buildItem } from '../../test/builders/buildItem';
import { openTab, pressControl } from '../../test/support/interactions';
import { renderApp } from '../../test/support/renderApp';

const DATASET = { items: [buildItem({ name: 'Rice' })] };

test('the first commit of the night toggle covers the content', async () => {
  const { dependencies } = await renderApp(DATASET);
  let cover = null;
  // An effect of the first commit makes this call.
  dependencies.display.setSystemAppearance.mockImplementation(() => {
    cover = screen.queryByTestId('content-cover');
  });

  await pressControl('switch', 'Night mode');

  expect(cover).not.toBeNull();
});

test('the content is uncovered after the night toggle', async () => {
  await renderApp(DATASET);

  await pressControl('switch', 'Night mode');

  await waitFor(() => expect(screen.queryByTestId('content-cover')).not.toBeOnTheScreen());
  expect(screen.getByText('Rice')).toBeVisible();
});

test('a tab that was hidden during the night toggle has the night colors', async () => {
  await renderApp(DATASET);
  await openTab('Tools');
  await pressControl('switch', 'Night mode');

  await openTab('Inventory');

  expect(await screen.findByText('Rice')).toHaveStyle({ color: '#FF0000' });
});
