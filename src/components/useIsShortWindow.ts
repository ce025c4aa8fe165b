import { useWindowDimensions } from 'react-native';

/** True on a small phone, or any phone in landscape, where a screen does not fit unscrolled. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 720;
}
