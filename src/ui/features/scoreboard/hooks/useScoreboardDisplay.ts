import { useCallback, useEffect } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useDevice } from '@data/session/contexts';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** Keeps the screen on and lets it rotate. The summary that follows on the same route is portrait again. */
export function useScoreboardDisplay(): void {
  const { keepAwake } = useDevice();
  const navigation = useAppNavigation();

  useFocusEffect(useCallback(() => keepAwake.acquireWakeLock(), [keepAwake]));

  useEffect(() => {
    navigation.setOptions({ orientation: 'default' });
    return () => navigation.setOptions({ orientation: 'portrait_up' });
  }, [navigation]);
}
