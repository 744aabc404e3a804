import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsSetUp } from '@/features/first-launch/hooks/useIsSetUp';

export default function NotFound(): ReactNode {
  return <Redirect href={useIsSetUp() ? '/' : '/welcome'} />;
}
