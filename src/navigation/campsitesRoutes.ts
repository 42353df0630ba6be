export type CampsitesRoutes = {
  CampLog: undefined;
  CampsiteDetail: { campsiteId: string };
};
