import type { Correction } from '@tuning/core/api/jobs';
import { formatDate, formatKm, formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { Card, SectionCard } from '../../../components/Card';
import { KeyValue } from '../../../components/KeyValue';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatHp, formatNm } from '../figures';

type Change = Correction['changes'][number];

const formats: Record<Change['figure'], (value: number) => string> = {
  finalAmountCents: formatMoney,
  creditsUsedCents: formatMoney,
  hpAfter: formatHp,
  torqueNm: formatNm,
  odometerKm: formatKm,
};

function describe({ figure, from, to }: Change): string {
  const show = (value: number | null): string =>
    value === null ? t('jobs.corrections.none') : formats[figure](value);
  return t('jobs.corrections.change', { from: show(from), to: show(to) });
}

export function Corrections({ corrections }: { corrections: Correction[] }): ReactElement | null {
  if (corrections.length === 0) return null;
  return (
    <SectionCard title={t('jobs.corrections.title')}>
      {corrections.map(({ id, reason, changes, authorName, createdAt }) => (
        <Card inset key={id}>
          <Text variant="strong">{reason}</Text>
          {changes.map((change) => (
            <KeyValue
              key={change.figure}
              label={t(`jobs.corrections.figures.${change.figure}`)}
              value={describe(change)}
            />
          ))}
          <Text variant="secondary">
            {t('jobs.byline', { name: authorName, when: formatDate(createdAt) })}
          </Text>
        </Card>
      ))}
    </SectionCard>
  );
}
