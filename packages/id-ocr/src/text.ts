import { getItem } from './arrays';

/** Returns `text` in capitals without diacritics, as an MRZ spells it. */
export function foldName(text: string): string {
  return text
    .toUpperCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/**
 * Dots each I of the Turkish `foldedName` that follows a syllable with E, or that starts a word
 * whose next syllable has E. By vowel harmony, the dotless letter is very rare there.
 */
export function applyVowelHarmony(foldedName: string): string {
  return foldedName.replace(/E(?:[^AEIOU ]*I)+|\b[^AEIOU ]*I(?=[^AEIOU ]*E)/g, (syllables) =>
    syllables.replace(/I/g, 'İ')
  );
}

/** Returns the Levenshtein distance between each prefix of `first` and each prefix of `second`. */
function getPrefixDistances(first: string, second: string) {
  const columnCount = second.length + 1;
  const distances: number[] = [];
  const getDistance = (row: number, column: number) =>
    getItem(distances, row * columnCount + column);
  for (let row = 0; row <= first.length; row++) {
    for (let column = 0; column < columnCount; column++) {
      distances.push(
        row === 0 || column === 0
          ? row + column
          : Math.min(
              getDistance(row - 1, column) + 1,
              getDistance(row, column - 1) + 1,
              getDistance(row - 1, column - 1) + Number(first[row - 1] !== second[column - 1])
            )
      );
    }
  }
  return getDistance;
}

/** Returns 1 for equal strings, down to 0 when every character differs. */
export function getSimilarity(first: string, second: string): number {
  const distance = getPrefixDistances(first, second)(first.length, second.length);
  return 1 - distance / Math.max(first.length, second.length, 1);
}

/**
 * Returns `foldedName` with the diacritics of those letters of `printedName` that align with it.
 */
export function copyDiacritics(foldedName: string, printedName: string): string {
  const foldedPrint = foldName(printedName);
  const getDistance = getPrefixDistances(foldedName, foldedPrint);
  const letters = Array.from(foldedName);
  let row = foldedName.length;
  let column = foldedPrint.length;
  while (row > 0 && column > 0) {
    const isMatch = foldedName[row - 1] === foldedPrint[column - 1];
    if (isMatch) letters[row - 1] = printedName.charAt(column - 1);
    if (isMatch || getDistance(row - 1, column - 1) < getDistance(row, column)) {
      row--;
      column--;
    } else if (getDistance(row - 1, column) < getDistance(row, column)) {
      row--;
    } else {
      column--;
    }
  }
  return letters.join('');
}
