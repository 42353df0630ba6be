import { createContext, use } from 'react';
import type { Dependencies } from '../platform/Dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies was called outside DependenciesContext');
  return dependencies;
}
