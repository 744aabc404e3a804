import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '@/domain/ports/Device';

export const deviceHaptics = Platform.select<Haptics>({
  // Android plays the light and the soft impact alike, so it gets two of its own effects.
  android: {
    light: () => void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
    soft: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  },
  default: {
    light: () => void impactAsync(ImpactFeedbackStyle.Light),
    soft: () => void impactAsync(ImpactFeedbackStyle.Soft),
  },
});
