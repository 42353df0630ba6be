export type TripCheckRoutes = {
  TripCheck: undefined;
};
