import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Product } from '@device/billing';
import { queryKeys } from '../query/queryKeys';
import { useDevice } from '../session/contexts';
import { readStoreResult } from './storeRequests';

export function useProduct(): UseQueryResult<Product> {
  const { billing } = useDevice();
  return useQuery({ queryKey: queryKeys.product, queryFn: () => readStoreResult(billing.getProduct()), retry: false });
}
