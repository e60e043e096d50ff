import type { BillingTerms } from '@tuning/core/api/jobs';
import type { BillPreview } from '@tuning/core/jobBill';
import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { PriceBreakdown } from '../../../components/PriceBreakdown';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

interface BillPreviewCardProps {
  preview: BillPreview | undefined;
  terms: BillingTerms;
}

export function BillPreviewCard({ preview, terms }: BillPreviewCardProps): ReactElement {
  return (
    <>
      <SectionCard title={t('jobs.bill.title')}>
        {preview ? (
          <PriceBreakdown final price={preview.bill} discountPct={terms.discountPct} totalLabel={null} />
        ) : (
          <Text tone="muted">{t('jobs.complete.noPreview')}</Text>
        )}
      </SectionCard>
      {preview && preview.tier !== terms.tier && (
        <Notice
          icon="crown"
          message={t('jobs.complete.raisesTier', { tier: t(`common.tiers.${preview.tier}`) })}
        />
      )}
    </>
  );
}
