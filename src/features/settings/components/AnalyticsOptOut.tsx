import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Panel } from '@/components/Panel';
import { SettingRow } from '@/components/SettingRow';
import { Tappable } from '@/components/Tappable';
import { useStores } from '@/state/contexts';
import { useSettings } from '@/state/hooks';
import { settingsStrings } from '@/strings/settings';

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function AnalyticsOptOut(): ReactNode {
  const { settings } = useStores();
  const isOn = useSettings(({ analyticsOptOut }) => analyticsOptOut);
  return (
    <Panel>
      <Tappable
        role="switch"
        aria-checked={isOn}
        label={settingsStrings.optOut}
        accessibilityHint={settingsStrings.optOutHelp}
        onPress={() => settings.setState({ analyticsOptOut: !isOn })}
      >
        <SettingRow title={settingsStrings.optOut} help={settingsStrings.optOutHelp}>
          <View
            className={`w-[52px] rounded-full p-[3px] ${isOn ? 'items-end bg-accent' : 'items-start bg-muted/70'}`}
          >
            <View className="size-6 rounded-full bg-canvas" />
          </View>
        </SettingRow>
      </Tappable>
    </Panel>
  );
}
