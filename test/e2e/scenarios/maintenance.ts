import { createSteps } from '../support/createSteps';
import { fillFields, pressButton, pressControl } from '../support/preview';

const EMPTY = { dataset: 'empty' };
const EXTREME = { dataset: 'extreme' };

async function enableReminders(page) {
  await pressButton(page, 'Reminders');
  await pressControl(page, 'switch', /^Remind me/);
}

export const MAINTENANCE_SCENARIOS = [
  { name: 'maintenance-empty', query: EMPTY, text: 'No tasks yet' },
  { name: 'maintenance-filled', text: '10 days overdue' },
  { name: 'maintenance-extreme', query: EXTREME, text: '3,649 days overdue' },
  {
    name: 'maintenance-no-matches',
    async run(page) {
      await pressControl(page, 'checkbox', '1 Overdue');
      await pressControl(page, 'radio', 'Generator');
    },
    text: 'No matches',
  },
  { name: 'maintenance-mark-done', run: createSteps('Mark Oil change done'), text: 'or at 53,210 mi' },
  {
    name: 'maintenance-mark-done-backdated',
    async run(page) {
      await pressButton(page, 'Mark Oil change done');
      await pressControl(page, 'radio', 'Yesterday');
    },
    text: 'What it read that day',
  },
  {
    name: 'maintenance-mark-done-errors',
    async run(page) {
      await pressButton(page, 'Mark Oil change done');
      await fillFields(page, { Odometer: '48210.5', Cost: '6x' });
      await pressButton(page, 'Mark done');
    },
    text: 'Enter a whole number',
  },
  {
    name: 'maintenance-mark-done-save-failed',
    query: { database: 'full' },
    run: createSteps('Mark Oil change done', 'Mark done'),
    text: 'Could not save',
  },
  { name: 'maintenance-done-toast', run: createSteps('Mark Oil change done', 'Mark done'), text: 'Undo' },
  { name: 'maintenance-detail', run: createSteps(/^Oil change/), text: '48,900 mi' },
  { name: 'maintenance-detail-days', run: createSteps(/^Tire check/), text: 'Every 30 days' },
  { name: 'maintenance-detail-extreme', query: EXTREME, run: createSteps(/^Inspect/), text: 'Next due' },
  {
    name: 'maintenance-detail-no-baseline',
    query: EXTREME,
    run: createSteps(/^Brake check/),
    text: 'Going by days only',
  },
  {
    name: 'maintenance-detail-reading-mismatch',
    run: createSteps(/^Oil change/, /^Update meter/, { Odometer: '4,830' }, 'Save', 'Save anyway'),
    text: 'One may be mistyped',
  },
  {
    name: 'maintenance-detail-archived',
    query: EXTREME,
    run: createSteps('My rig', /^Sold/, /^Tire check/),
    text: 'Jun 13, 2025',
  },
  {
    name: 'maintenance-record-edit',
    run: createSteps(/^Tire check/, /^Apr 19/),
    text: 'Edit service record',
  },
  {
    name: 'maintenance-record-delete',
    run: createSteps(/^Tire check/, /^Delete Tire check on Apr 19/),
    text: 'Delete this record?',
  },
  {
    name: 'maintenance-task-errors',
    query: EMPTY,
    async run(page) {
      await pressButton(page, 'Add task');
      await fillFields(page, { 'Interval in days': '4000' });
      await createSteps('More', 'Save')(page);
    },
    text: 'Enter 3,650 or less',
  },
  { name: 'maintenance-task-edit', run: createSteps(/^Oil change/, 'Edit'), text: 'Edit task' },
  {
    name: 'maintenance-task-spares',
    async run(page) {
      await createSteps(/^Oil change/, 'Edit', 'Add spare')(page);
      await pressControl(page, 'radio', /^15 A fuses/);
    },
    text: 'Spares it uses',
  },
  { name: 'maintenance-spare-picker', run: createSteps('Add task', 'Add spare'), text: '15 A fuses' },
  {
    name: 'maintenance-task-move',
    async run(page) {
      await createSteps(/^Oil change/, 'Edit')(page);
      await pressControl(page, 'radio', 'Trailer');
      await pressButton(page, 'Save');
    },
    text: 'Move its history too?',
  },
  {
    name: 'maintenance-task-delete',
    run: createSteps(/^Oil change/, 'Edit', 'Delete task'),
    text: 'and its 3 service records',
  },
  {
    name: 'maintenance-templates',
    async run(page) {
      await pressButton(page, 'Templates');
      await pressControl(page, 'checkbox', /^Brake adjustment/);
    },
    text: 'Add 1 task',
  },
  { name: 'maintenance-templates-no-vehicle', query: EMPTY, run: createSteps('Templates'), text: 'any rig' },
  { name: 'maintenance-reminders-off', run: createSteps('Reminders'), text: 'Remind me' },
  { name: 'maintenance-reminders-on', run: enableReminders, text: 'Coming up' },
  {
    name: 'maintenance-reminders-empty',
    query: EMPTY,
    async run(page) {
      await createSteps('Add task', { Name: 'Seals', 'Interval in days': '1' }, /^Last completed/)(page);
      await pressControl(page, 'radio', 'May 10, 2027');
      await pressButton(page, 'Save');
      await enableReminders(page);
    },
    text: 'Nothing to remind you of yet',
  },
  {
    name: 'maintenance-reminders-denied',
    query: { notifications: 'denied' },
    run: enableReminders,
    text: 'Notifications are blocked',
  },
].map((scenario) => ({ tab: 'Maintenance', ...scenario }));
