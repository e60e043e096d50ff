import type { TableKind } from '../../csv/readTable';

/** What each column may be called, folded, the best name first. */
const NAMES = {
  date: ['date', 'service date', 'date of service', 'day', 'when', 'datum', 'data', 'fecha'],
  title: [
    ...['title', 'description', 'work done', 'work', 'service', 'job', 'what', 'item', 'task', 'summary'],
    ...[
      'titel',
      'beschreibung',
      'arbeit',
      'titolo',
      'descrizione',
      'intervento',
      'titre',
      'descripcion',
      'omschrijving',
    ],
  ],
  odometer: [
    ...['odometer', 'mileage', 'odo', 'odometer reading', 'km', 'kms', 'kilometres', 'kilometers', 'miles'],
    ...[
      'kilometerstand',
      'km stand',
      'kilometer',
      'chilometri',
      'chilometraggio',
      'kilometrage',
      'kilometraje',
    ],
  ],
  cost: [
    ...['total cost', 'total', 'cost', 'costs', 'price', 'amount', 'paid'],
    ...[
      'kosten',
      'preis',
      'betrag',
      'costo',
      'prezzo',
      'importo',
      'cout',
      'prix',
      'montant',
      'coste',
      'precio',
      'importe',
    ],
  ],
  currency: ['currency', 'wahrung', 'valuta', 'devise', 'moneda'],
  kind: ['kind', 'type', 'service type', 'category', 'tags', 'art', 'kategorie', 'tipo', 'categoria'],
  place: [
    'place',
    'garage',
    'workshop',
    'shop',
    'location',
    'where',
    'werkstatt',
    'ort',
    'officina',
    'lieu',
    'taller',
  ],
  notes: [
    'notes',
    'note',
    'comments',
    'comment',
    'remarks',
    'details',
    'description',
    'notizen',
    'bemerkung',
    'notas',
  ],
};

export type ColumnName = keyof typeof NAMES;

/** Words that give away a column with a longer name, such as `Total price incl. VAT`, the best first. */
const CLUES: [ColumnName, RegExp[]][] = [
  ['date', [/\b(date|data|fecha)\b|datum\b/]],
  ['odometer', [/\b(odometer|odo|mileage|laufleistung|tachostand|(kilo|chilo)met\w+|km stand)\b/]],
  [
    'cost',
    [
      /\b(total|totale|gross|brutto|gesamt\w*|summe)\b/,
      /\b(costs?|price|amount paid|spent|costo|prezzo|spesa|importo|cout|prix|montant|precio)\b|kosten|preis|betrag/,
      /^(€|eur|euros?)$/,
    ],
  ],
  [
    'title',
    [/\b(description|work|services?|repairs?|arbeiten|tatigkeit|leistung|lavor[oi]|operations?|travaux)\b/],
  ],
];

/** Such a column is about something else, like `Next service date` or `Price per litre`. */
const BESIDE_THE_POINT =
  /\b(next|due|per|unit|interval|since|by|cent(re|er)|nachste\w*|prossim\w+|prochain\w*)\b/;

export interface BookColumns {
  indexes: Partial<Record<ColumnName, number>>;
  inMiles: boolean;
  /** The cost column's name, which may hold its currency. */
  costHeader: string;
  /** The names of the columns that could each be the cost, where there are several. */
  rivalCosts: string[];
  /** The date or the title was found only by a word in its name. */
  guessed: boolean;
}

const UNITS = /\b(in|eur|euros?|usd|gbp|chf|pln|czk|sek|nok|dkk|huf|ron|cad|aud|cents?|km|mi|miles)\b/g;

const wordsOf = (name: string): string => name.replace(/[^\p{L}]+/gu, ' ').trim();

/** `Cost (€)`, `cost_eur` and `Odometer in km` without their units. */
function bareName(name: string): string {
  const words = wordsOf(name.replace(/[([].*/, '').replace(/(?<=[a-z])(km|eur|cents)$/, ' $1'));
  return wordsOf(words.replace(UNITS, '')) || words;
}

/** Fills in the columns that no name matched. Gives the cost columns' names, if it cannot choose one. */
function findByClues(names: string[], indexes: BookColumns['indexes']): string[] {
  let rivalCosts: string[] = [];
  for (const [column, clues] of CLUES) {
    if (indexes[column] !== undefined) continue;
    const free = names
      .map((name, index) => ({ name, index, words: wordsOf(name) || name }))
      .filter(({ words, index }) => !Object.values(indexes).includes(index) && !BESIDE_THE_POINT.test(words));
    const fitting =
      clues.map((clue) => free.filter(({ words }) => clue.test(words))).find(({ length }) => length > 0) ??
      [];
    indexes[column] = fitting[0]?.index;
    if (column === 'cost' && fitting.length > 1) rivalCosts = fitting.map(({ name }) => name);
  }
  return rivalCosts;
}

function readHeader(names: string[]): BookColumns | null {
  const [written, bare] = [names.map(wordsOf), names.map(bareName)];
  const indexes: BookColumns['indexes'] = {};
  for (const column of Object.keys(NAMES) as ColumnName[]) {
    indexes[column] = NAMES[column]
      .flatMap((name) => [written.indexOf(name), bare.indexOf(name)])
      .find((index) => index >= 0 && !Object.values(indexes).includes(index));
  }
  const isEnough = (): boolean =>
    indexes.date !== undefined && (indexes.title ?? indexes.kind ?? indexes.notes) !== undefined;
  const guessed = !isEnough();
  const rivalCosts = findByClues(names, indexes);
  if (!isEnough()) return null;
  return {
    indexes,
    guessed,
    rivalCosts,
    inMiles: /\b(mi|miles)\b/.test(written[indexes.odometer ?? -1] ?? ''),
    costHeader: names[indexes.cost ?? -1] ?? '',
  };
}

export const bookTable: TableKind<BookColumns> = {
  readHeader,
  isGuess: ({ guessed }) => guessed,
  headerHint: 'No header row was found. The file needs a Date column and a Title or Description column',
};
