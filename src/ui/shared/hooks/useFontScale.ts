import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** False inside content that ignores the system text size, such as an image for sharing. */
export const AllowsFontScalingContext = createContext(true);

export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useContext(AllowsFontScalingContext) ? fontScale : 1;
}
