import { useWindowDimensions } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../theme';

/** Whether the system text is so large that layouts give it their full width, without decorative icons or second columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
