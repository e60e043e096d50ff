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

export interface BookColumns {
  indexes: Partial<Record<ColumnName, number>>;
  inMiles: boolean;
  /** What the cost column's name says beside "cost", such as `eur` or `$`. */
  costUnit: string;
}

const UNITS = /\b(in|eur|euros?|usd|gbp|chf|pln|czk|sek|nok|dkk|huf|ron|cad|aud|cents?|km|mi|miles)\b/g;

const wordsOf = (name: string): string => name.replace(/[^\p{L}]+/gu, ' ').trim();

/** `Cost (€)`, `cost_eur` and `Odometer in km` without their units. */
function bareName(name: string): string {
  const words = wordsOf(name.replace(/[([].*/, '').replace(/(?<=[a-z])(km|eur|cents)$/, ' $1'));
  return wordsOf(words.replace(UNITS, '')) || words;
}

function readHeader(names: string[]): BookColumns | null {
  const [written, bare] = [names.map(wordsOf), names.map(bareName)];
  const indexes: BookColumns['indexes'] = {};
  for (const column of Object.keys(NAMES) as ColumnName[]) {
    indexes[column] = NAMES[column]
      .flatMap((name) => [written.indexOf(name), bare.indexOf(name)])
      .find((index) => index >= 0 && !Object.values(indexes).includes(index));
  }
  if (indexes.date === undefined || (indexes.title ?? indexes.kind ?? indexes.notes) === undefined)
    return null;
  const costName = names[indexes.cost ?? -1] ?? '';
  return {
    indexes,
    inMiles: /\b(mi|miles)\b/.test(written[indexes.odometer ?? -1] ?? ''),
    costUnit: costName.replace(bare[indexes.cost ?? -1] ?? '', '').replaceAll('_', ' '),
  };
}

export const bookTable: TableKind<BookColumns> = {
  readHeader,
  headerHint: 'No header row was found. The file needs a Date column and a Title or Description column',
};
