import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../deviceServices';

/** The library has one global flag, and two screens hold a lock at once during a transition. */
export function createKeepAwake(): KeepAwake {
  const locks = new Set<symbol>();
  return {
    acquireWakeLock() {
      const lock = Symbol();
      locks.add(lock);
      activateKeepAwake();
      return () => {
        locks.delete(lock);
        if (locks.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
