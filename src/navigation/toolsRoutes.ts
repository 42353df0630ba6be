export type ToolsRoutes = {
  Tools: undefined;
  /** Without parameters it shows the Departure list. */
  Checklist: { checklistId: string } | undefined;
  ChecklistEdit: { checklistId: string };
  ChecklistHistory: { checklistId: string };
  ChecklistNew: undefined;
};
