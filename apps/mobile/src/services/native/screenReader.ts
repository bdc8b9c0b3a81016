import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../types';

export const screenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  // Without `queue`, the announcement and VoiceOver's reading of a new screen interrupt each other.
  announceText: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};
