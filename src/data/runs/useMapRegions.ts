import { useQuery } from '@tanstack/react-query';
import type { Assets } from '@device/deviceServices';
import type { MapRegion } from '@domain/runs/mapScene';
import { queryKeys } from '../query/queryKeys';
import { useDevice } from '../session/contexts';

async function readMapRegions(assets: Assets): Promise<MapRegion[]> {
  const { regions } = JSON.parse(await assets.readAsset('generated/map.json')) as { regions: MapRegion[] };
  return regions;
}

/** Returns no regions until the file has been read. */
export function useMapRegions(): MapRegion[] {
  const { assets } = useDevice();
  const { data = [] } = useQuery({
    queryKey: queryKeys.mapRegions,
    queryFn: () => readMapRegions(assets),
    networkMode: 'always',
    staleTime: 'static',
  });
  return data;
}
