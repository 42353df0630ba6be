export type ToolsRoutes = {
  Tools: undefined;
  Checklist: undefined;
};
