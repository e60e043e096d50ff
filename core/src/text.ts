/** For search and comparison: lower case, without accents, single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** At most `max` characters, the last of them an ellipsis if any were cut. */
export function shorten(text: string, max: number): string {
  // A character is at most two code units, so a huge text is never spread whole.
  const characters = [...text.slice(0, max * 2 + 1)];
  return characters.length > max ? `${characters.slice(0, max - 1).join('')}…` : text;
}

export function tidyPlate(typed: string): string {
  return typed.normalize('NFC').toUpperCase().replace(/\s+/g, ' ').trim();
}

/** What makes two plates the same: `ab 123-cd` is `AB123CD`, but `TÖL` is not `TOL`. */
export function plateKey(typed: string): string {
  return tidyPlate(typed).replace(/[^\p{L}\p{N}]/gu, '');
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}

/** Without 0, O, 1, I and L, which people mistake for each other. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A referral or hand-over code, however it was cased or spaced. */
export function tidyCode(typed: string): string {
  return typed.replace(/[\s-]/g, '').toUpperCase();
}
