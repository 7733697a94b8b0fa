import DataLoader from 'dataloader';

/**
 * Lets requests that arrive in one turn of the event loop share a query. Nothing is cached.
 * The query runs in the first caller's context, so never call the result inside a transaction.
 */
export function batched<Key, Value>(
  loadAll: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const options = {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: (run: () => void) => void setImmediate(run),
  };
  const loader = new DataLoader(loadAll, options);
  return (key) => loader.load(key);
}
