import { useLazyData } from '../map/useLazyData';
import type { TownData } from './townGrid';

function importTownData(): Promise<{ default: TownData }> {
  return import('./towns.generated.json');
}

export function useTownData(): TownData | undefined {
  return useLazyData(importTownData);
}
