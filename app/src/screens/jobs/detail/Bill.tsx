import type { Job } from '@tuning/core/api/jobs';
import { dayOfInstant } from '@tuning/core/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionCard } from '../../../components/Card';
import { Ruled } from '../../../components/Group';
import { PriceBreakdown } from '../../../components/PriceBreakdown';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { LineRow } from '../LineRow';

export function Bill({ job: { bill, lines, discountPct, completedAt } }: { job: Job }): ReactElement | null {
  const today = useToday();
  if (!bill || !completedAt) return null;
  // The app takes no payments, and last year's bill must not read as a debt.
  const totalLabel = t(dayOfInstant(completedAt) < today ? 'jobs.bill.billed' : 'jobs.bill.due');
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
      <PriceBreakdown final price={bill} discountPct={discountPct ?? 0} totalLabel={totalLabel} />
    </SectionCard>
  );
}
