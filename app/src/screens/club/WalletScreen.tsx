import type { WalletEntry } from '@tuning/core/api/club';
import { formatDate, formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Gradient } from '../../components/Gradient';
import { GroupLabel } from '../../components/Group';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWallet } from '../../hooks/home/useClub';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { referralAmounts } from './RewardRows';

const looks = {
  referral_earn: { icon: 'gift', tone: 'good' },
  spend: { icon: 'wrench', tone: 'accent' },
  reversal: { icon: 'undo', tone: 'info' },
} as const;

function EntryRow({ entry }: { entry: WalletEntry }): ReactElement {
  const navigation = useAppNavigation();
  const { type, amountCents, serviceName, refId } = entry;
  const gained = amountCents > 0;
  return (
    <LinkRow
      {...looks[type]}
      title={t(`home.wallet.types.${type}`)}
      subtitle={`${serviceName ?? t('home.wallet.referral')} · ${formatDate(entry.createdAt)}`}
      trailing={
        <Text
          variant="title"
          tone={gained ? 'good' : 'neutral'}
        >{`${gained ? '+' : ''}${formatMoney(amountCents)}`}</Text>
      }
      onPress={() =>
        type === 'referral_earn'
          ? navigation.navigate('Invite')
          : navigation.navigate('Booking', { bookingId: refId })
      }
    />
  );
}

export function WalletScreen({ navigation }: ScreenProps<'Wallet'>): ReactElement {
  const me = useMe();
  const wallet = useWallet();
  const header = (
    <>
      <Gradient name="slate" className="gap-1 rounded-hero p-5">
        <Text variant="label" tone="white">
          {t('home.wallet.balance')}
        </Text>
        <Text variant="wordmark" tone="gold" heading={2}>
          {formatMoney(wallet.data?.balanceCents ?? me.walletCents)}
        </Text>
        <Text tone="white">{t('home.wallet.use')}</Text>
      </Gradient>
      {me.referralDiscountCents > 0 && (
        <Notice
          tone="good"
          icon="gift"
          message={t('home.wallet.welcome', { amount: formatMoney(me.referralDiscountCents) })}
        />
      )}
      <GroupLabel>{t('home.wallet.history')}</GroupLabel>
    </>
  );
  return (
    <Screen title={t('home.wallet.title')} scroll={false}>
      <PagedList
        query={wallet}
        header={header}
        renderItem={(entry) => <EntryRow entry={entry} />}
        empty={
          <EmptyState
            icon="wallet"
            title={t('home.wallet.empty')}
            message={t('home.wallet.emptyDetail', { amount: referralAmounts.reward })}
            action={{
              label: t('home.invite.title'),
              icon: 'gift',
              onPress: () => navigation.navigate('Invite'),
            }}
          />
        }
      />
    </Screen>
  );
}
