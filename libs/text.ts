/** "1 day", "3 days". */
export const counted = (count: number, one: string, many: string = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** In code points, so that an emoji is not counted as its two UTF-16 halves. */
export const characterCount = (text: string): number => Array.from(text).length;

export const isLongerThan = (text: string, limit: number): boolean =>
  text.length > limit && (text.length > limit * 2 || characterCount(text) > limit);
