import { foldName, getSimilarity } from '../text';

const MIN_SIMILARITY = 0.75;

/**
 * Returns whether a word of `text` is close to one of `keywords`, which are capitals without
 * diacritics.
 */
export function hasKeyword(text: string, keywords: string[]): boolean {
  return foldName(text)
    .split(/[^A-Z]+/)
    .some((word) =>
      keywords.some(
        (keyword) =>
          Math.abs(word.length - keyword.length) <= 2 &&
          getSimilarity(word, keyword) >= MIN_SIMILARITY
      )
    );
}
