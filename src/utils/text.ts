/** Counts as the server's limits do: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Returns "1 alert" or "1,200 alerts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? singular : plural}`;
}

/** Returns "93 / 2,000". */
export function formatCharacterCount(text: string, limit: number): string {
  return `${countCharacters(text).toLocaleString("en")} / ${limit.toLocaleString("en")}`;
}
