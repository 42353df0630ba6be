import type { MapData } from './tiles';
import { useLazyData } from './useLazyData';

function importMapData(): Promise<{ default: MapData }> {
  return import('./map.generated.json');
}

export function useMapData(): MapData | undefined {
  return useLazyData(importMapData);
}
