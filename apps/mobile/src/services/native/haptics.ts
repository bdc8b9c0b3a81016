import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

export const haptics: Haptics = {
  playTap: () => HapticFeedback.trigger('impactMedium'),
};
