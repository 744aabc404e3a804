import type { Kind } from '@/domain/cards/card';

import { counterspellWordings } from './counterspell';
import { effectsOf } from './effects';
import { flashThreatWordings } from './flashThreat';
import { creatureGist, gistAt, openingGist } from './gist';
import { protectionWordings } from './protection';
import { removalWordings } from './removal';
import { simplify } from './simplify';
import { trickWordings } from './trick';

type Verdict = { kind: Kind; gist: string };

const WORDINGS: [Kind, RegExp[]][] = [
  ['counterspell', counterspellWordings],
  ['removal', removalWordings],
  ['trick', trickWordings],
  ['protection', protectionWordings],
  ['flashThreat', flashThreatWordings],
];

/** A card that is several kinds gets its row under the first of these. */
export const MATCHING_ORDER: Kind[] = [...WORDINGS.map(([kind]) => kind), 'other'];

/** Every kind of threat that a piece of rules text is, each with the sentence that says so. */
export function judge(text: string, bringsCreature: boolean): Verdict[] {
  const effects = effectsOf(text);
  const simplified = effects.map(simplify);

  const verdicts = WORDINGS.flatMap(([kind, wordings]): Verdict[] => {
    if (kind === 'flashThreat' && bringsCreature) return [{ kind, gist: creatureGist(effects) }];
    const index = simplified.findIndex((effect) =>
      wordings.some((wording) => wording.test(effect)),
    );
    return index === -1 ? [] : [{ kind, gist: gistAt(effects, index) }];
  });
  return verdicts.length > 0 ? verdicts : [{ kind: 'other', gist: openingGist(effects) }];
}
