import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Display } from '@/domain/ports/Device';

export const deviceDisplay: Display = {
  keepAwake() {
    void activateKeepAwakeAsync();
    return () => void deactivateKeepAwake();
  },
};
