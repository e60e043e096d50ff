import { formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useSendBooking } from '../../../hooks/booking/useSendBooking';
import { useOnline } from '../../../hooks/useOnline';
import { t } from '../../../i18n';
import { useBookingDraft } from '../../../store/bookingDraft';
import type { Order } from './order';

interface ConfirmBarProps {
  order: Order;
  uploading: boolean;
}

/** The pinned total and Confirm, with whatever stands in its way. */
export function ConfirmBar({ order: { price, request }, uploading }: ConfirmBarProps): ReactElement {
  const { problem, unanswered } = useBookingDraft();
  const { send, sending } = useSendBooking();
  const online = useOnline();
  const inDoubt = unanswered !== undefined && !sending;
  const obstacle = [
    !online && t('booking.offline'),
    uploading && t('media.waitForUploads'),
    !request && t('booking.summary.fixField'),
  ].find(Boolean);

  return (
    <>
      {problem ? <Notice tone="bad" message={problem} /> : null}
      {inDoubt && <Notice tone="bad" icon="wifi" message={t('booking.summary.noAnswer')} />}
      <View className="flex-row flex-wrap items-center gap-x-5 gap-y-2">
        <View accessible aria-live="polite">
          <Text variant="secondary">{t('booking.summary.due')}</Text>
          <Text variant="subject">{formatMoney(price.dueCents)}</Text>
        </View>
        <Button
          className="grow"
          label={t(inDoubt ? 'booking.summary.sendAgain' : 'booking.summary.confirm')}
          loading={sending}
          disabled={Boolean(obstacle)}
          onPress={() => request && send(request)}
        />
      </View>
      {obstacle ? (
        <Text variant="secondary" className="text-center">
          {obstacle}
        </Text>
      ) : null}
    </>
  );
}
