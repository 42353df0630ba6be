import type { ComponentType } from 'react';
import type { RouteProps, Routes } from '../../navigation/routes';

/** What one area adds to the app. This is also where a feature receives components of a higher layer. */
export interface FeatureModule<ModuleRoutes> {
  /** Navigating to the route that is on top only replaces its parameters, so give a form a `key` by record id. */
  screens: { [Name in keyof ModuleRoutes & keyof Routes]?: ComponentType<RouteProps<Name>> };
  /** Mounted once, when the store holds every table, for work that belongs to no screen. */
  BackgroundTask?: ComponentType;
}
