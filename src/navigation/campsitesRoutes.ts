import type { LocationFix } from '../platform/LocationSource';

export type CampsitesRoutes = {
  CampLog: undefined;
  CampsiteDetail: { campsiteId: string };
  CampsiteEdit: { campsiteId: string };
  CampsiteLocation: { campsiteId: string };
  CampsiteMap: undefined;
  /** Without `fix` the user enters the coordinates. */
  NewCampsite: { fix: LocationFix } | undefined;
};
