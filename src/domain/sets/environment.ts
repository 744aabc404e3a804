import { z } from 'zod';

import { setCodeSchema, type DraftSet } from './draftSet';

export const environmentSchema = z.union([
  z.object({ kind: z.literal('standard'), setCode: z.null() }),
  z.object({ kind: z.literal('limited'), setCode: setCodeSchema }),
]);
export type Environment = z.infer<typeof environmentSchema>;

export const STANDARD: Environment = { kind: 'standard', setCode: null };

export function environmentOf(set: DraftSet | null): Environment {
  return set ? { kind: 'limited', setCode: set.code } : STANDARD;
}

/** Names an environment wherever one is looked up. */
export function keyOf(environment: Environment): string {
  return environment.kind === 'standard' ? 'standard' : `set-${environment.setCode}`;
}
