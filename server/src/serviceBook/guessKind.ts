import { ENTRY_KINDS, type EntryKind } from '@tuning/core/entryKinds';
import { foldText } from '@tuning/core/text';

const CLUES: [EntryKind, RegExp][] = [
  ['inspection', /\b(inspection|mot|tuv|revisione|itv|apk|controle technique)\b/],
  ['tyres', /\b(tyres?|tires?|wheels?|alignment|gomme|pneu\w*)\b|reifen/],
  ['tuning', /\b(tuning|remap|stage \d|upgrade|downpipe|intercooler|coilovers?)\b/],
  ['repair', /\b(repair\w*|fix\w*|leak|broken|reparatur|riparazione)\b/],
  [
    'maintenance',
    /\b(oil|filters?|service|maintenance|brakes?|plugs|coolant|belt|battery|ol|olwechsel|olio|tagliando)\b/,
  ],
  ['check', /\b(check|diagnos\w*)\b/],
];

/** The kind that a label (a category or tags) names, else what the label or the title suggests. */
export function guessKind(title: string, label = ''): EntryKind {
  const [named, text] = [foldText(label), foldText(title)];
  const suggestedBy = (words: string): EntryKind | undefined =>
    CLUES.find(([, clue]) => clue.test(words))?.[0];
  return ENTRY_KINDS.find((kind) => kind === named) ?? suggestedBy(named) ?? suggestedBy(text) ?? 'other';
}
