import { createSteps } from '../support/createSteps';
import { getControl, pressControl } from '../support/preview';

const SAMPLE_LABELS = [
  'Gas off',
  'Jacks up',
  'Hitch secure',
  'Awning in',
  'Roof vents closed',
  'Shore cable stowed',
  'Lights and brakes work',
];

function openChecklist(page, ...steps) {
  return createSteps(/^Departure checklist/, ...steps)(page);
}

async function checkItems(page, labels) {
  await openChecklist(page);
  for (const label of labels) await pressControl(page, 'checkbox', label);
}

async function deleteLastUncheckedItem(page) {
  await checkItems(page, ['Gas off', 'Jacks up']);
  await createSteps('Edit list', 'Edit Hitch secure', 'Delete step', 'Delete', 'Back')(page);
}

async function editArrivalList(page, ...buttonNames) {
  await openChecklist(page);
  await pressControl(page, 'radio', 'Arrival');
  await getControl(page, 'heading', 'Arrival').waitFor();
  await createSteps('Edit list', ...buttonNames)(page);
}

export const CHECKLISTS_SCENARIOS = [
  { name: 'checklist-fresh', query: { dataset: 'empty' }, run: openChecklist, text: '0 of 3' },
  { name: 'checklist-partial', run: (page) => checkItems(page, SAMPLE_LABELS.slice(0, 4)), text: '4 of 7' },
  { name: 'checklist-ready', run: (page) => checkItems(page, SAMPLE_LABELS), text: 'Ready for departure' },
  { name: 'checklist-extreme', query: { dataset: 'extreme' }, run: openChecklist, text: 'Ticked 3 days ago' },
  { name: 'checklist-edit', run: (page) => openChecklist(page, 'Edit list'), text: 'Add step' },
  {
    name: 'checklist-edit-step',
    run: (page) => openChecklist(page, 'Edit list', 'Edit Awning in'),
    text: 'Delete step',
  },
  {
    name: 'checklist-duplicate-step',
    run: (page) => openChecklist(page, 'Edit list', 'Add step', { Step: 'Gas off' }, 'Save'),
    text: 'This step is already on the list',
  },
  {
    name: 'checklist-delete-step',
    run: (page) => openChecklist(page, 'Edit list', 'Edit Awning in', 'Delete step'),
    text: 'It will be removed from this list.',
  },
  { name: 'checklist-finish', query: { dataset: 'empty' }, run: deleteLastUncheckedItem, text: '2 of 2' },
  { name: 'checklist-rename-list', run: (page) => editArrivalList(page, 'Rename list'), text: /^Name$/ },
  {
    name: 'checklist-delete-list',
    run: (page) => editArrivalList(page, 'Delete list'),
    text: 'and its 11 steps',
  },
  { name: 'checklist-history', run: (page) => openChecklist(page, 'History'), text: 'done 6 times' },
  {
    name: 'checklist-history-empty',
    query: { dataset: 'empty' },
    run: (page) => openChecklist(page, 'History'),
    text: 'Not completed yet',
  },
  {
    name: 'checklist-templates',
    run: (page) => openChecklist(page, 'Lists and templates'),
    text: 'New blank list',
  },
  {
    name: 'checklist-template',
    run: (page) => openChecklist(page, 'Lists and templates', /^Departure: travel/),
    text: 'Typical steps',
  },
  {
    name: 'checklist-new-errors',
    run: (page) => openChecklist(page, 'Lists and templates', 'New blank list', 'Save'),
    text: 'This is required',
  },
].map((scenario) => ({ ...scenario, tab: 'Tools' }));
