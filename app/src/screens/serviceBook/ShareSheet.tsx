import type { Car } from '@tuning/core/api/cars';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useDownload } from '../../hooks/useDownload';
import { t } from '../../i18n';

export function ShareSheet({ car, onClose }: { car: Car; onClose: () => void }): ReactElement {
  const [prices, setPrices] = useState(false);
  const pdf = useDownload('GET /cars/:id/service-book.pdf', 'pdf');
  const csv = useDownload('GET /cars/:id/service-book.csv', 'csv');
  const file = { params: { id: car.id }, name: t('serviceBook.share.fileName', { plate: car.plate }) };
  const failure = pdf.error ?? csv.error;

  return (
    <Sheet title={t('serviceBook.share.title')} onClose={onClose}>
      <Text tone="muted">{t('serviceBook.share.about')}</Text>
      <SwitchRow
        icon="euro-sign"
        label={t('serviceBook.share.prices')}
        hint={t('serviceBook.share.pricesHint')}
        value={prices}
        onChange={setPrices}
      />
      {failure && <Notice tone="bad" message={failure.message} />}
      <Button
        write
        icon="file-pdf"
        label={t('serviceBook.share.pdf')}
        loading={pdf.isPending}
        onPress={() => pdf.mutate({ ...file, query: { prices } }, { onSuccess: onClose })}
      />
      <Text tone="muted" className="mt-1 border-t border-line pt-4">
        {t('serviceBook.share.csvAbout')}
      </Text>
      <Button
        write="quiet"
        variant="secondary"
        icon="file-csv"
        label={t('serviceBook.share.csv')}
        loading={csv.isPending}
        onPress={() => csv.mutate(file, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
