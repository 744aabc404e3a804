import type { ReactNode } from 'react';

import { Panel } from '@/components/Panel';
import { Sheet } from '@/components/Sheet';
import type { Threat } from '@/domain/threats/sections';

import { CardFacts } from './CardFacts';
import { CastingNotes } from './CastingNotes';
import { OracleText } from './OracleText';
import { OtherFace } from './OtherFace';

export function CardDetailSheet({
  card,
  way,
  onClose,
}: Threat & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={card.name} onClose={onClose}>
      <CardFacts card={card} way={way} />
      <Panel className="p-3.5">
        <OracleText text={card.oracleText} />
      </Panel>
      <CastingNotes card={card} way={way} />
      {card.otherFaces.map((face) => (
        <OtherFace key={face.name} face={face} />
      ))}
    </Sheet>
  );
}
