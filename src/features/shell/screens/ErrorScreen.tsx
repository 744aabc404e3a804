import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Emblem, EmptyPage } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SystemChrome } from '@/features/shell/components/SystemChrome';
import { commonStrings } from '@/strings/common';
import { LookProvider } from '@/theme/Look';

/** Replaces the whole app after a crash, so it relies on no store. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LookProvider theme="system">
      <SystemChrome />
      <Screen>
        <EmptyPage
          picture={<Emblem icon="problem" />}
          title={commonStrings.crashTitle}
          help={commonStrings.crashHelp}
        >
          <Button label={commonStrings.crashAction} onPress={retry} className="mt-2 self-stretch" />
        </EmptyPage>
      </Screen>
    </LookProvider>
  );
}
