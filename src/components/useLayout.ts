import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getLayout, type Layout } from '../theme/layout';

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return getLayout({ width: width - insets.left - insets.right, fontScale });
}
