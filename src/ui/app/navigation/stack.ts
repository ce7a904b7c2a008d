import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { StackParams } from '@ui/shared/navigation/types';

export const Stack = createNativeStackNavigator<StackParams>();

export const DEFAULT_SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false, orientation: 'portrait_up' };
