import type { ReactNode } from 'react';

import { Panel } from '@/components/Panel';
import { SettingRow } from '@/components/SettingRow';
import { useServices } from '@/state/contexts';
import { commonStrings } from '@/strings/common';
import { settingsStrings } from '@/strings/settings';

export function AboutPanel(): ReactNode {
  const { version } = useServices();
  return (
    <Panel className="py-1">
      <SettingRow title={commonStrings.fairPlayTitle} help={commonStrings.fairPlay} />
      <SettingRow title={commonStrings.fanContentTitle} help={commonStrings.fanContent} />
      <SettingRow title={settingsStrings.fontsTitle} help={settingsStrings.fonts} />
      <SettingRow title={settingsStrings.version(version)} help={commonStrings.tagline} />
    </Panel>
  );
}
