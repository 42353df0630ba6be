export type TripCheckRoutes = {
  TripCheck: undefined;
  TripEdit: undefined;
};
