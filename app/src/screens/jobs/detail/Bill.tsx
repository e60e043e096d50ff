import type { Job } from '@tuning/core/api/jobs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionCard } from '../../../components/Card';
import { Ruled } from '../../../components/Group';
import { PriceBreakdown } from '../../../components/PriceBreakdown';
import { t } from '../../../i18n';
import { LineRow } from '../LineRow';

export function Bill({ job: { bill, lines, discountPct } }: { job: Job }): ReactElement | null {
  if (!bill) return null;
  return (
    <SectionCard title={t('jobs.bill.title')}>
      {lines.length > 0 && (
        <View className="-mt-2 border-b border-line">
          <Ruled>
            {lines.map((line, index) => (
              <LineRow key={index} line={line} />
            ))}
          </Ruled>
        </View>
      )}
      <PriceBreakdown price={bill} discountPct={discountPct ?? 0} totalLabel={t('jobs.bill.due')} />
    </SectionCard>
  );
}
