import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useSaveFailed } from '@/state/hooks';
import { commonStrings } from '@/strings/common';

export function SaveWarning(): ReactNode {
  return useSaveFailed() && <Notice icon="problem" text={commonStrings.saveFailed} />;
}
