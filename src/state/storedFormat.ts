import { z } from 'zod';

import { parseJson } from '@/domain/json';

type StoredFormat<T> = {
  encode(value: T): string;
  /** Null if the text is missing, or is not in this format. */
  decode(text: string | null): T | null;
};

type Replacer = (key: string, value: unknown) => unknown;

/** JSON with its format version beside it. docs/card-data.md lists the formats. */
export function storedFormat<T>(
  version: number,
  schema: z.ZodType<T>,
  replacer?: Replacer,
): StoredFormat<T> {
  const envelope = z.object({ version: z.literal(version), data: z.unknown() });
  return {
    encode: (value) => JSON.stringify({ version, data: value }, replacer),
    decode(text) {
      const stored = envelope.safeParse(parseJson(text ?? ''));
      return stored.success ? (schema.safeParse(stored.data.data).data ?? null) : null;
    },
  };
}
