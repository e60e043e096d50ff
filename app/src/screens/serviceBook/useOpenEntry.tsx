import type { Car } from '@tuning/core/api/cars';
import type { BookEntry } from '@tuning/core/api/serviceBook';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EntrySheet } from './EntrySheet';

/** Opens a workshop entry's job, or an owner's entry in `sheet`, which the caller renders. */
export function useOpenEntry(car: Car): { open: (entry: BookEntry) => void; sheet: ReactNode } {
  const navigation = useAppNavigation();
  const [opened, setOpened] = useState<BookEntry>();
  return {
    open: (entry) => (entry.jobId ? navigation.navigate('Job', { jobId: entry.jobId }) : setOpened(entry)),
    sheet: opened && <EntrySheet car={car} entry={opened} onClose={() => setOpened(undefined)} />,
  };
}
