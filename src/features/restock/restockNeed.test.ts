import { buildItem } from '../../../test/builders/buildItem';
import { getRestockNeed } from './restockNeed';

const CURRENT_DATE = '2027-05-14';

function buildDemand(quantity) {
  return quantity === null ? undefined : { quantity, taskNames: ['Oil change'] };
}

test.each([
  ['a low item', { quantity: 1, lowThreshold: 1 }, null, 1],
  ['an item far below its threshold', { quantity: 1, lowThreshold: 5 }, null, 5],
  ['a fractional low item', { quantity: 0.25, lowThreshold: 0.5 }, null, 1],
  ['a low item with restockQuantity', { quantity: 1, lowThreshold: 2, restockQuantity: 6 }, null, 5],
  [
    'a restockQuantity that is already reached',
    { quantity: 2, lowThreshold: 2, restockQuantity: 1 },
    null,
    1,
  ],
  ['a restockQuantity below the threshold', { quantity: 0, lowThreshold: 2, restockQuantity: 1 }, null, 3],
  ['a whole difference with floating-point error', { quantity: 0.3, lowThreshold: 2.3 }, null, 3],
  ['an expired item', { quantity: 3, expiry: '2027-05-13' }, null, 3],
  ['a spare that is short', { quantity: 1 }, 2, 1],
  ['a low spare', { quantity: 0 }, 3, 3],
])('suggests a quantity for %s', (_description, overrides, requiredQuantity, expected) => {
  expect(
    getRestockNeed(buildItem(overrides), buildDemand(requiredQuantity), CURRENT_DATE).suggestedQuantity,
  ).toBe(expected);
});

test.each([
  ['a stocked item', { quantity: 2, lowThreshold: 1, restockQuantity: 6 }, null],
  ['an item that expires today', { expiry: CURRENT_DATE }, null],
  ['a spare whose demand has floating-point error', { quantity: 0.3 }, 0.1 + 0.2],
  ['a spare with exactly the required stock', { quantity: 2 }, 2],
])('has no need for %s', (_description, overrides, requiredQuantity) => {
  expect(getRestockNeed(buildItem(overrides), buildDemand(requiredQuantity), CURRENT_DATE)).toBeNull();
});
