import { openTab } from './interactions';
import { renderApp } from './renderApp';

/** Three hours older than the time of the test clock. */
export const STALE_FIX = {
  id: 'singleton',
  latitude: 38.5,
  longitude: -110,
  accuracy: 20,
  timestamp: Date.parse('2027-05-14T09:00:00'),
};

/** `outcome` configures the fake location source. */
export async function openCampLog(dataset = {}, outcome = 'granted') {
  const { dependencies } = await renderApp(dataset, ({ location }) => (location.outcome = outcome));
  await openTab('Camp Log');
  return { ...dependencies, query: dependencies.databaseFile.query };
}
