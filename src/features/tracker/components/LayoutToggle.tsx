import { memo, type ReactNode } from 'react';

import { Choice } from '@/components/Choice';
import { useStores } from '@/state/contexts';
import { useSettings } from '@/state/hooks';
import { trackerStrings } from '@/strings/tracker';

const LAYOUTS = [
  { value: 'list', icon: 'list', label: trackerStrings.list },
  { value: 'grid', icon: 'grid', label: trackerStrings.grid },
] as const;

export const LayoutToggle = memo(function LayoutToggle(): ReactNode {
  const { settings } = useStores();
  const chosen = useSettings(({ layout }) => layout);
  return (
    <Choice
      label={trackerStrings.layout}
      options={LAYOUTS}
      chosen={chosen}
      onChoose={(layout) => settings.setState({ layout })}
    />
  );
});
