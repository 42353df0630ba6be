import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../../test/builders/buildItem';
import { pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const NAMES = ['Beans', 'Rice', 'Tea'];

/** A host element receives a new props object exactly when its component renders. */
function getQuantityProps(name) {
  return screen.getByRole('button', { name: new RegExp(`^Set ${name},`) }).props;
}

test('a stepper tap renders only its own row', async () => {
  await renderApp({ items: NAMES.map((name) => buildItem({ name })) });
  const initialProps = NAMES.map((name) => getQuantityProps(name));

  await pressButton('Increase Rice');

  expect(NAMES.filter((name, index) => getQuantityProps(name) !== initialProps[index])).toEqual(['Rice']);
});
