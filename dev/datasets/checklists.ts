import {
  DEPARTURE_CHECKLIST_ID,
  type ChecklistItem,
  type ChecklistRun,
} from '../../src/features/checklists/checklist';
import { CHECKLIST_TEMPLATES } from '../../src/features/checklists/checklistTemplates';
import { addDays, toLocalDateTime, type LocalDate } from '../../src/lib/localDate';
import type { Dataset, DatasetSource } from './dataset';

const USUAL_RUN_COUNT = 40;
/** Sorts after the three default items. */
const FIRST_SORT_ORDER = 3;

function createItems(checklistId: string, labels: readonly string[]): ChecklistItem[] {
  return labels.map((label, index) => ({
    id: `${checklistId}-${index}`,
    checklistId,
    label,
    sortOrder: FIRST_SORT_ORDER + index,
    checked: false,
    checkedAt: null,
  }));
}

function createRuns(currentDate: LocalDate, runCount: number): ChecklistRun[] {
  return Array.from({ length: runCount }, (_, index) => ({
    id: `run-${index}`,
    checklistId: DEPARTURE_CHECKLIST_ID,
    completedAt: new Date(
      toLocalDateTime(addDays(currentDate, -11 - index * 9), 9).getTime() +
        ((14 + index * 17) % 120) * 60_000,
    ).toISOString(),
  }));
}

function createChecklists(currentDate: LocalDate, runCount: number): Dataset {
  const templates = CHECKLIST_TEMPLATES.filter((template) => template.checklistName);
  return {
    checklists: templates.map(({ title }, index) => ({
      id: title.toLowerCase(),
      name: title,
      sortOrder: index + 1,
    })),
    checklistItems: [
      ...createItems(DEPARTURE_CHECKLIST_ID, [
        'Awning in',
        'Roof vents closed',
        'Shore cable stowed',
        'Lights and brakes work',
      ]),
      ...templates.flatMap(({ title, labels }) => createItems(title.toLowerCase(), labels)),
    ],
    checklistRuns: createRuns(currentDate, runCount),
  };
}

export const checklistsDatasetSource: DatasetSource = {
  createSample: (currentDate) => createChecklists(currentDate, 6),
  createGenerated: (currentDate, scale) => createChecklists(currentDate, USUAL_RUN_COUNT * scale),
  createExtreme: (currentDate) => ({
    checklists: [
      { id: 'long', name: 'Crossing the border with the dog, the bikes and the kayaks', sortOrder: 1 },
    ],
    checklistItems: [
      ...createItems('long', ['Passports in the cab']),
      ...createItems(DEPARTURE_CHECKLIST_ID, [
        'Weight distribution bars latched, both safety clips in, and the sway control tightened by hand',
      ]).map((item) => ({
        ...item,
        checked: true,
        checkedAt: toLocalDateTime(addDays(currentDate, -3), 9).toISOString(),
      })),
    ],
  }),
};
