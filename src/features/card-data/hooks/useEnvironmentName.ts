import type { Environment } from '@/domain/sets/environment';
import { useLibrary } from '@/state/hooks';
import { setOf } from '@/state/library/selectors';
import { cardDataStrings } from '@/strings/cardData';

export function useEnvironmentName(environment: Environment): string {
  const set = useLibrary((library) => setOf(library, environment));
  if (environment.kind === 'standard') return cardDataStrings.standard;
  return set?.name ?? environment.setCode.toUpperCase();
}
