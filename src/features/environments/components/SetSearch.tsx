import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { environmentStrings } from '@/strings/environments';
import { useIsTextLarge } from '@/theme/Look';

export function SetSearch({
  typed,
  onType,
}: {
  typed: string;
  onType: (text: string) => void;
}): ReactNode {
  const isTextLarge = useIsTextLarge();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-2xl border pl-3.5 ${isFocused ? 'border-accent' : 'border-line'}`}
    >
      <Icon meaning="search" size={18} tone="muted" />
      <TextInput
        aria-label={environmentStrings.search}
        placeholder={isTextLarge ? environmentStrings.shortSearch : environmentStrings.search}
        value={typed}
        onChangeText={onType}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        // No line height: with one, iOS draws a field's text off centre.
        className="min-h-12 min-w-0 flex-1 px-2.5 font-regular text-[16px] text-ink placeholder:text-muted"
      />
      {typed !== '' && (
        <Tappable
          label={environmentStrings.clearSearch}
          onPress={() => onType('')}
          className="items-center justify-center"
        >
          <Icon meaning="close" size={18} tone="muted" />
        </Tappable>
      )}
    </View>
  );
}
