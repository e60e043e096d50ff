import type { BookFilter } from '@tuning/core/api/serviceBook';
import type { ReactElement } from 'react';
import { SearchField } from '../../components/SearchField';
import { Segmented } from '../../components/Segmented';
import { t } from '../../i18n';
import { ChipStrip } from './ChipStrip';
import { kindOptions } from './entryLooks';

const ALL = 'all';

interface BookFiltersProps {
  filter: BookFilter;
  onChange: (filter: BookFilter) => void;
}

export function BookFilters({ filter, onChange }: BookFiltersProps): ReactElement {
  return (
    <>
      <SearchField
        label={t('serviceBook.filter.search')}
        value={filter.search ?? ''}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
      <Segmented
        label={t('serviceBook.filter.source')}
        options={[
          { value: ALL, label: t('serviceBook.filter.all') },
          { value: 'workshop', label: t('serviceBook.source.workshop') },
          { value: 'owner', label: t('serviceBook.source.owner') },
        ]}
        value={filter.source ?? ALL}
        onChange={(source) => onChange({ ...filter, source: source === ALL ? undefined : source })}
      />
      <ChipStrip
        label={t('serviceBook.filter.kind')}
        options={[{ value: ALL, label: t('serviceBook.filter.allKinds') }, ...kindOptions()]}
        value={filter.kind ?? ALL}
        onChange={(kind) => onChange({ ...filter, kind: kind === ALL ? undefined : kind })}
      />
    </>
  );
}
