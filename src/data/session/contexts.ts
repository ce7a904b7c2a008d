import { createContext, useContext, type Context } from 'react';
import type { DeviceServices } from '@device/deviceServices';
import type { AuthStore } from './authStore';
import type { Session } from './session';

export const DeviceProvider = createContext<DeviceServices | null>(null);
export const AuthProvider = createContext<AuthStore | null>(null);
export const SessionProvider = createContext<Session | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${providerName} is missing above this component`);
  }
  return value;
}

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceProvider, 'DeviceProvider');
}

export function useAuth(): AuthStore {
  return useRequiredContext(AuthProvider, 'AuthProvider');
}

export function useSession(): Session {
  return useRequiredContext(SessionProvider, 'SessionProvider');
}
