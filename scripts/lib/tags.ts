import { z } from 'zod';

import { readJsonLines } from './jsonLines';

const tagSchema = z.object({
  id: z.string(),
  slug: z.string(),
  child_ids: z.array(z.string()),
  taggings: z.array(z.object({ oracle_id: z.string() })),
});
type Tag = z.infer<typeof tagSchema>;

/** Reads Scryfall's `oracle_tags` file. The result gives a tag's oracle ids, its children's too. */
export async function readTags(path: string): Promise<(slug: string) => Set<string>> {
  const tags: Tag[] = [];
  for await (const line of readJsonLines(path)) {
    const tag = tagSchema.safeParse(line).data;
    if (!tag) throw new Error(`Record ${tags.length + 1} of ${path} is not a Scryfall tag.`);
    tags.push(tag);
  }

  function oracleIds(tag: Tag): string[] {
    const children = tags.filter(({ id }) => tag.child_ids.includes(id));
    return [...tag.taggings.map((tagging) => tagging.oracle_id), ...children.flatMap(oracleIds)];
  }

  return (slug) => new Set(tags.filter((tag) => tag.slug === slug).flatMap(oracleIds));
}
