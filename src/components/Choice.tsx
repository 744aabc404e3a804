import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconMeaning } from '@/theme/icons';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** An option with an icon shows the icon alone. */
type Option<T> = { value: T; label: string; icon?: IconMeaning };

type Props<T> = {
  label: string;
  options: readonly Option<T>[];
  chosen: T;
  onChoose: (value: T) => void;
};

/** A few options side by side, of which one is on. */
export function Choice<T extends string>({
  label,
  options,
  chosen,
  onChoose,
}: Props<T>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-2xl border border-line"
    >
      {options.map(({ value, label: optionLabel, icon }) => {
        const isChosen = value === chosen;
        const tone = isChosen ? 'accent' : 'muted';
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={isChosen}
            label={optionLabel}
            onPress={() => onChoose(value)}
            className={`${icon ? '' : 'grow'} items-center justify-center rounded-[15px] border ${isChosen ? 'border-accent bg-accent/15' : 'border-transparent'}`}
          >
            {icon ? (
              <Icon meaning={icon} size={18} tone={tone} />
            ) : (
              <Text weight="semibold" tone={tone} className="px-3">
                {optionLabel}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}
