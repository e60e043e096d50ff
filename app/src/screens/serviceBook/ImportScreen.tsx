import { DATE_ORDERS, type DateOrder } from '@tuning/core/api/serviceBook';
import { MAX_CSV_MEGABYTES, MAX_CSV_ROWS } from '@tuning/core/csvLimits';
import { formatNumber } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card, SectionCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { pickCsv } from '../../hooks/serviceBook/pickCsv';
import { useImportPreview } from '../../hooks/serviceBook/useImportPreview';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { toast } from '../../store/toast';
import { entryCount } from './entryLooks';
import { ImportPreview } from './ImportPreview';

function Introduction(): ReactElement {
  return (
    <>
      <EmptyState
        icon="file-import"
        title={t('serviceBook.import.introTitle')}
        message={t('serviceBook.import.intro')}
      />
      <Card>
        <Text>{t('serviceBook.import.columns')}</Text>
        <Text variant="secondary">
          {t('serviceBook.import.limits', { megabytes: MAX_CSV_MEGABYTES, rows: formatNumber(MAX_CSV_ROWS) })}
        </Text>
      </Card>
    </>
  );
}

function OrderQuestion({
  question,
  onAnswer,
}: {
  question: string;
  onAnswer: (order: DateOrder) => void;
}): ReactElement {
  return (
    <SectionCard title={t('serviceBook.import.order.title')}>
      <Text>{question}</Text>
      {DATE_ORDERS.map((order) => (
        <LinkRow
          key={order}
          icon={order === 'dmy' ? 'calendar-day' : 'calendar-alt'}
          title={t(`serviceBook.import.order.${order}`)}
          subtitle={t(`serviceBook.import.order.${order}Example`)}
          onPress={() => onAnswer(order)}
        />
      ))}
    </SectionCard>
  );
}

export function ImportScreen({ route, navigation }: ScreenProps<'ImportBook'>): ReactElement {
  const { carId } = route.params;
  const preview = useImportPreview(carId);
  const save = useWrite('POST /cars/:id/service-book/import', {
    onSuccess: ({ items }) => {
      toast(t('serviceBook.import.done', { entries: entryCount(items.length) }));
      navigation.popTo('ServiceBook', { carId });
    },
  });
  const { variables: chosen, error, data } = preview;
  const asked = error?.code === 'date_order_needed';
  const fresh = data?.items.length ?? 0;

  const choose = async (): Promise<void> => {
    const file = await pickCsv();
    if (!file) return;
    save.reset();
    preview.mutate({ file });
  };
  const answer = (dateOrder: DateOrder): void => chosen && preview.mutate({ ...chosen, dateOrder });

  const footer =
    chosen && fresh > 0 ? (
      <>
        {save.error && <Notice tone="bad" message={save.error.message} />}
        <Button
          write
          icon="check"
          label={t('serviceBook.import.confirm', { entries: entryCount(fresh) })}
          loading={save.isPending}
          onPress={() =>
            save.mutate({
              params: { id: carId },
              query: { dateOrder: chosen.dateOrder },
              files: { file: chosen.file },
            })
          }
        />
      </>
    ) : (
      <Button
        write
        icon="folder-open"
        variant={asked ? 'secondary' : 'primary'}
        label={t(chosen ? 'serviceBook.import.another' : 'serviceBook.import.choose')}
        onPress={choose}
      />
    );

  return (
    <Screen title={t('serviceBook.import.title')} footer={footer}>
      {chosen ? (
        <LinkRow
          icon="file-csv"
          title={chosen.file.name}
          {...(fresh > 0 && { subtitle: t('serviceBook.import.another'), onPress: choose })}
        />
      ) : (
        <Introduction />
      )}
      {chosen?.dateOrder && (
        <Segmented
          label={t('serviceBook.import.order.label')}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`serviceBook.import.order.${value}`) }))}
          value={chosen.dateOrder}
          onChange={answer}
        />
      )}
      {preview.isPending && <Skeleton />}
      {asked && <OrderQuestion question={error.message} onAnswer={answer} />}
      {error && !asked && (
        <Notice
          tone="bad"
          message={error.message}
          action={
            error.kind === 'http' || !chosen
              ? undefined
              : { label: t('common.retry'), onPress: () => preview.mutate(chosen) }
          }
        />
      )}
      {data && <ImportPreview preview={data} />}
    </Screen>
  );
}
