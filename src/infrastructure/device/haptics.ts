import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '@/domain/ports/Device';

export const deviceHaptics: Haptics = {
  light: () => void impactAsync(ImpactFeedbackStyle.Light),
  soft: () => void impactAsync(ImpactFeedbackStyle.Soft),
};
