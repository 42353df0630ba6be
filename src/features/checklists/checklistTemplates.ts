export interface ChecklistTemplate {
  title: string;
  /** The name of the list that the template creates. Without it, the template adds to the Departure list. */
  checklistName?: string;
  labels: readonly string[];
}

const CABIN_LABELS = [
  'Loose items stowed',
  'Cabinets and fridge latched',
  'Vents and windows closed',
  'Antenna down',
  'Pump and heater off',
  'Awning in',
  'Slides in',
  'Hoses and shore cable stowed',
  'Steps in',
  'Compartments locked',
  'Fire out',
];
const FINAL_TOWING_LABELS = ['Lights and brakes tested', 'Chocks out last', 'Walk-around done'];

export const CHECKLIST_TEMPLATES: readonly ChecklistTemplate[] = [
  { title: 'Departure: motorhome or van', labels: [...CABIN_LABELS, 'Walk-around done'] },
  {
    title: 'Departure: travel trailer',
    labels: [
      ...CABIN_LABELS,
      'Coupler latched and pinned',
      'Tongue jack up',
      'Chains crossed',
      'Breakaway cable on the vehicle',
      'Trailer cord plugged in',
      ...FINAL_TOWING_LABELS,
    ],
  },
  {
    title: 'Departure: fifth wheel',
    labels: [
      ...CABIN_LABELS,
      'Jaws seen closed',
      'Handle locked',
      'Cord and breakaway cable on',
      'Pull test done',
      'Legs fully up',
      ...FINAL_TOWING_LABELS,
    ],
  },
  {
    title: 'Arrival',
    checklistName: 'Arrival',
    labels: [
      'Branches and slide clearance checked',
      'Level side to side',
      'Wheels chocked',
      'Unhitched',
      'Level front to back',
      'Stabilizers down',
      'Slides out',
      'Power connected',
      'Water connected',
      'Gas on',
      'Fridge on',
    ],
  },
  {
    title: 'Winterizing',
    checklistName: 'Winterizing',
    labels: [
      'Tanks emptied and flushed',
      'Water heater cooled, drained and bypassed',
      'Low-point drains opened',
      'Lines blown out or filled with RV antifreeze',
      'Antifreeze in the traps',
      'Batteries charged and disconnected',
      'Food removed',
      'Fridge door ajar',
    ],
  },
];
