import { joinDetails } from './text';

test('joinDetails puts a no-break space before each separator', () => {
  expect(joinDetails(['Pantry', 'bin 2'])).toBe('Pantry\u00A0· bin 2');
});

test('joinDetails omits parts without content', () => {
  expect(joinDetails([false, 'Pantry', '', null, undefined])).toBe('Pantry');
});
