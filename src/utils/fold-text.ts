import { deburr } from 'es-toolkit';

/** Removes accents and case, for search: `João` becomes `joao`. */
export function foldText(text: string): string {
  return deburr(text).toLowerCase();
}
