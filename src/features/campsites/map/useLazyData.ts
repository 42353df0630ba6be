import { startTransition, useEffect, useState } from 'react';

type DataImporter<Data> = () => Promise<{ default: Data }>;

const dataByImporter = new Map<DataImporter<unknown>, unknown>();

/**
 * Returns the default export of a module, or undefined until it has loaded. The first load starts after
 * the caller's first paint; later callers get the data in their first render. `importData` must be stable.
 */
export function useLazyData<Data>(importData: DataImporter<Data>): Data | undefined {
  const [data, setData] = useState(() => dataByImporter.get(importData) as Data | undefined);

  useEffect(() => {
    if (data) return undefined;
    async function loadData(): Promise<void> {
      const { default: loadedData } = await importData();
      dataByImporter.set(importData, loadedData);
      startTransition(() => setData(loadedData));
    }
    // A release bundle evaluates the module synchronously, so the import waits for the next frame.
    const frameId = requestAnimationFrame(() => void loadData());
    return () => cancelAnimationFrame(frameId);
  }, [data, importData]);

  return data;
}
