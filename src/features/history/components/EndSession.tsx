import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { leavePage } from '@/components/leavePage';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { endSession } from '@/domain/session/game';
import { useStores } from '@/state/contexts';
import { historyStrings } from '@/strings/history';

/** The End Session button, and the question that it asks first. */
export function EndSession({ turnCount }: { turnCount: number }): ReactNode {
  const { game } = useStores();
  const [isAsking, setIsAsking] = useState(false);

  function confirm(): void {
    game.setState(endSession);
    leavePage();
  }

  return (
    <>
      <Button
        look="danger"
        label={historyStrings.endSession}
        onPress={() => setIsAsking(true)}
        className="m-3"
      />
      {isAsking && (
        <Sheet title={historyStrings.confirmTitle} onClose={() => setIsAsking(false)}>
          <Text tone="muted">{historyStrings.confirmHelp(turnCount)}</Text>
          <Button look="danger" label={historyStrings.confirm} onPress={confirm} />
          <Button label={historyStrings.cancel} onPress={() => setIsAsking(false)} />
        </Sheet>
      )}
    </>
  );
}
