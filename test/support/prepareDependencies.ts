import { seedDatabase } from '../../dev/datasets/dataset';
import { createTestDependencies } from '../fakes/createTestDependencies';

/** Returns fakes whose database holds `dataset`. `configure` can change them before the app starts. */
export async function prepareDependencies(dataset, configure) {
  const dependencies = createTestDependencies();
  await seedDatabase(dependencies.databaseFile, dataset);
  await configure?.(dependencies);
  return dependencies;
}
