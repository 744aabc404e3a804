import type { ReactNode } from 'react';

import { RulesText } from '@/components/mana/RulesText';
import { Text } from '@/components/Text';

import { Spoken } from './Spoken';

const REMINDER_TEXT = /(\([^)]*\))/;

/** A card's full official text, with its reminder text in a quieter colour. */
export function OracleText({ text }: { text: string }): ReactNode {
  return (
    <Spoken text={text} className="gap-2">
      {text.split('\n').map((paragraph, line) => (
        <Text key={line}>
          {paragraph.split(REMINDER_TEXT).map((piece, index) => (
            <RulesText key={index} text={piece} tone={piece.startsWith('(') ? 'muted' : 'ink'} />
          ))}
        </Text>
      ))}
    </Spoken>
  );
}
