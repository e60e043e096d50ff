import { foldText } from '@tuning/core/text';
import type { BookEntryRow } from '../database/tables/serviceBook';
import { sha256 } from '../secrets';

export type Facts = Pick<BookEntryRow, 'date' | 'title' | 'odometerKm' | 'costCents'>;
export type HeldEntry = Facts & Pick<BookEntryRow, 'inherited' | 'formerIdentities'>;

const FORMER_KEPT = 20;

/** What makes a file's row and an entry the same. An earlier owner's entry has lost its cost, so any cost fits it. */
export function identityOf({ date, title, odometerKm, costCents }: Facts, inherited: boolean): string {
  return sha256([date, odometerKm, inherited ? 'any' : costCents, foldText(title)].join());
}

export const presentIdentity = (entry: HeldEntry): string => identityOf(entry, entry.inherited === 1);

export function formerIdentities(entry: HeldEntry): string[] {
  return entry.formerIdentities?.split(' ') ?? [];
}

/** The `formerIdentities` of an entry that is being changed, by which an older file's row still finds it. */
export function withPresentIdentity(entry: HeldEntry): string {
  const all = [...new Set([...formerIdentities(entry), presentIdentity(entry)])];
  // The first is how it was imported, so it always stays.
  return [all[0], ...all.slice(1).slice(1 - FORMER_KEPT)].join(' ');
}
