import type { ReactNode } from 'react';

import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = { label: string; disabled?: boolean; onPress: () => void };

/** A quiet action: only its words. */
export function Link(props: Props): ReactNode {
  return (
    <Tappable className="justify-center" {...props}>
      <Text
        size="small"
        weight="semibold"
        tone={props.disabled ? 'muted' : 'accent'}
        className="text-center"
      >
        {props.label}
      </Text>
    </Tappable>
  );
}
