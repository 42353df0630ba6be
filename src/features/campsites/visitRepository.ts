import type { Transaction } from '../../database/database';
import { findRows } from '../../database/rowQueries';
import type { LocalDate } from '../../lib/localDate';
import { visitTable } from './campsitesTables';
import type { Visit } from './visit';

export async function findVisitOnDate(
  transaction: Transaction,
  campsiteId: string,
  date: LocalDate,
): Promise<Visit | undefined> {
  const visits = await findRows(transaction, visitTable, 'WHERE campsite_id = ? AND date = ? LIMIT 1', [
    campsiteId,
    date,
  ]);
  return visits[0];
}

/** Ends the other open visits that have the arrival date of `visit`. They lasted no night. */
export async function endOtherVisitsOnDate(transaction: Transaction, visit: Visit): Promise<void> {
  await transaction.execute(
    'UPDATE visits SET is_open = 0, nights = 0 WHERE is_open = 1 AND date = ? AND id <> ?',
    [visit.date, visit.id],
  );
}

/** Copies the rating of `visit` to its campsite, unless the campsite has a later visit. */
export async function copyRatingIfNewest(transaction: Transaction, visit: Visit): Promise<void> {
  await transaction.execute(
    `UPDATE campsites SET rating = ?
     WHERE id = ? AND NOT EXISTS (SELECT 1 FROM visits WHERE campsite_id = campsites.id AND date > ?)`,
    [visit.rating, visit.campsiteId, visit.date],
  );
}
