import { z } from 'zod';

export type StoredFormat<T> = {
  encode(value: T): string;
  /** Null if the text is missing, cannot be read, or is not in this format. */
  decode(text: Promise<string | null>): Promise<T | null>;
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
    async decode(text) {
      try {
        return schema.parse(envelope.parse(JSON.parse((await text) ?? '')).data);
      } catch {
        return null;
      }
    },
  };
}
