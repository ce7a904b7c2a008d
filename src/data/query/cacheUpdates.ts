import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Marks the queries under `queryKeys` as stale, and refetches those on screen in the background. */
export function invalidateQueries(queryClient: QueryClient, ...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

interface OptimisticUpdate<Data, Result> {
  queryKey: QueryKey;
  updateData: (data: Data) => Data;
  sendRequest: () => Promise<Result>;
}

/** Applies `updateData` to every cached query under `queryKey` at once, and reverts it when the request fails. */
export async function updateOptimistically<Data, Result = unknown>(
  queryClient: QueryClient,
  { queryKey, updateData, sendRequest }: OptimisticUpdate<Data, Result>,
): Promise<Result> {
  await queryClient.cancelQueries({ queryKey });
  const snapshots = queryClient.getQueriesData<Data>({ queryKey });
  queryClient.setQueriesData<Data>({ queryKey }, data => data && updateData(data));
  try {
    return await sendRequest();
  } catch (error) {
    snapshots.forEach(([snapshotKey, data]) => queryClient.setQueryData(snapshotKey, data));
    throw error;
  } finally {
    invalidateQueries(queryClient, queryKey);
  }
}
