import { screen } from '@testing-library/react-native';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { buildVisit } from '../../../../test/builders/buildVisit';
import { openCampLog } from '../../../../test/support/campLog';
import { pressButton } from '../../../../test/support/interactions';

const createDataset = (date) => ({
  campsites: [buildCampsite({ visitLimitNights: 14 })],
  visits: [buildVisit({ date, isOpen: true })],
});

test('ends the visit with one press', async () => {
  const { query } = await openCampLog(createDataset('2027-05-04'));
  await pressButton('End stay');
  await screen.findByText('Stay ended after 10 nights');
  expect(query('SELECT is_open, nights FROM visits')).toEqual([{ is_open: 0, nights: 10 }]);
});

test('reopens the visit on Undo', async () => {
  await openCampLog(createDataset('2027-05-04'));
  await pressButton('End stay');
  await pressButton('Undo');
  expect(await screen.findByText('Night 11 of 14')).toBeOnTheScreen();
});

test('counts the nights of an unconfirmed visit after "Still here"', async () => {
  await openCampLog(createDataset('2027-04-24'));
  expect(await screen.findByText('1 site')).toBeOnTheScreen();
  await pressButton('Still here');
  expect(await screen.findByText('1 site · 20 nights')).toBeOnTheScreen();
});

test('ends an unconfirmed visit without a night count by default', async () => {
  const { query } = await openCampLog(createDataset('2027-01-10'));
  await pressButton('I left');
  await pressButton('End stay');
  await screen.findByText('Jan 10');
  expect(query('SELECT is_open, nights FROM visits')).toEqual([{ is_open: 0, nights: null }]);
});
