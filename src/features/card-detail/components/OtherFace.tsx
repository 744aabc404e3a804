import type { ReactNode } from 'react';

import { ManaCost } from '@/components/mana/ManaCost';
import { Panel } from '@/components/Panel';
import { Text } from '@/components/Text';
import { Titled } from '@/components/Titled';
import type { PrintedFace } from '@/domain/cards/card';
import { cardDetailStrings } from '@/strings/cardDetail';

import { OracleText } from './OracleText';
import { Spoken } from './Spoken';

export function OtherFace({ face }: { face: PrintedFace }): ReactNode {
  return (
    <Titled title={cardDetailStrings.otherFace}>
      <Panel className="gap-1.5 p-3.5">
        <Spoken
          text={`${face.name} ${face.manaCost}`}
          className="flex-row flex-wrap items-center justify-between gap-x-2"
        >
          <Text weight="semibold" className="shrink">
            {face.name}
          </Text>
          <ManaCost text={face.manaCost} />
        </Spoken>
        <Text size="small" tone="muted">
          {[face.typeLine, face.stats].filter(Boolean).join(' · ')}
        </Text>
        {face.oracleText !== '' && <OracleText text={face.oracleText} />}
      </Panel>
    </Titled>
  );
}
