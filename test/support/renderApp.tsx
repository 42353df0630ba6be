import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { prepareDependencies } from './prepareDependencies';

/** Starts the real app, store and SQLite on `dataset`, and waits for the Inventory tab. */
export async function renderApp(dataset = {}, configure = undefined) {
  const dependencies = await prepareDependencies(dataset, configure);
  await render(<App dependencies={dependencies} />);
  await screen.findByRole('tab', { name: 'Inventory' });
  return { user: userEvent.setup(), dependencies };
}
