import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../../test/builders/buildItem';
import { pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const NAMES = ['Beans', 'Rice', 'Tea'];

test('a stepper tap renders only its own row', async () => {
  await renderApp({ items: NAMES.map((name) => buildItem({ name })) });
  // A host element receives a new props object exactly when its component renders.
  const initialProps = NAMES.map((name) => screen.getByText(name).props);

  await pressButton('Increase Rice');

  expect(NAMES.filter((name, index) => screen.getByText(name).props !== initialProps[index])).toEqual([
    'Rice',
  ]);
});
