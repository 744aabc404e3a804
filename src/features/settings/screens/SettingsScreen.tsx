import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Choice } from '@/components/Choice';
import { Page } from '@/components/Page';
import { Titled } from '@/components/Titled';
import { CardDataPanel } from '@/features/card-data/components/CardDataPanel';
import { PurchasesPanel } from '@/features/purchases/components/PurchasesPanel';
import { AboutPanel } from '@/features/settings/components/AboutPanel';
import { AnalyticsOptOut } from '@/features/settings/components/AnalyticsOptOut';
import { SaveWarning } from '@/features/shell/components/SaveWarning';
import { useStores } from '@/state/contexts';
import { useSettings } from '@/state/hooks';
import { cardDataStrings } from '@/strings/cardData';
import { purchaseStrings } from '@/strings/purchases';
import { settingsStrings } from '@/strings/settings';

const THEMES = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: settingsStrings[value],
}));

export function SettingsScreen(): ReactNode {
  const { settings } = useStores();
  const chosenTheme = useSettings(({ theme }) => theme);
  return (
    <Page title={settingsStrings.title}>
      <ScrollView contentContainerClassName="gap-5 px-3 pb-6 pt-2">
        <SaveWarning />
        <Titled title={settingsStrings.appearance}>
          <Choice
            label={settingsStrings.appearance}
            options={THEMES}
            chosen={chosenTheme}
            onChoose={(theme) => settings.setState({ theme })}
          />
        </Titled>
        <Titled title={cardDataStrings.title}>
          <CardDataPanel />
        </Titled>
        <Titled title={purchaseStrings.title}>
          <PurchasesPanel />
        </Titled>
        <Titled title={settingsStrings.privacy}>
          <AnalyticsOptOut />
        </Titled>
        <Titled title={settingsStrings.about}>
          <AboutPanel />
        </Titled>
      </ScrollView>
    </Page>
  );
}
