/** Text that is not JSON gives undefined, which the schema that checks it next rejects. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
