import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme';

/** Returns the distance to keep from the bottom edge, also on a phone without a home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}
