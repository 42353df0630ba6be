import { US_LOCALE } from '../../../dev/fakes/locales';
import { createFormatter } from '../../lib/formatter';
import { createCampsiteFormSchema, createNewCampsiteInput } from './campsiteForm';

function parseLatitude(lat) {
  const input = createNewCampsiteInput(undefined, '2027-05-14', createFormatter(US_LOCALE, '2027-05-14'));
  return createCampsiteFormSchema('.').safeParse({ ...input, lat, lon: '-109' });
}

test.each([
  ['38,696', 38.696],
  ['−90', -90],
  ['38° 30′ S', -38.5],
])('reads latitude %s as %d', (text, expected) => {
  expect(parseLatitude(text).data.lat).toBe(expected);
});

test.each([
  ['', 'Enter a latitude, like 38.5733'],
  ['90.01', 'Latitude must be between −90 and 90'],
  ['38.5, -109.5', 'Enter one value here'],
  ['https://maps.app.goo.gl/a1B2c3', 'A shortened link needs a connection'],
])('rejects latitude %j with its cause', (text, expected) => {
  expect(parseLatitude(text).error.issues[0].message).toContain(expected);
});
