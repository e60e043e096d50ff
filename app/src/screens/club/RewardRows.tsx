import { formatMoney } from '@tuning/core/format';
import { INVITEE_DISCOUNT_CENTS, REFERRER_REWARD_CENTS } from '@tuning/core/pricing';
import type { ReactElement } from 'react';
import { Group } from '../../components/Group';
import { LinkRow } from '../../components/LinkRow';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';

export const referralAmounts = {
  discount: formatMoney(INVITEE_DISCOUNT_CENTS),
  reward: formatMoney(REFERRER_REWARD_CENTS),
};

export function RewardRows(): ReactElement {
  const navigation = useAppNavigation();
  const { walletCents } = useMe();
  return (
    <Group label={t('home.more.rewards')}>
      <LinkRow
        variant="row"
        icon="wallet"
        title={t('home.wallet.title')}
        trailing={
          <Text variant="row" tone="accent">
            {formatMoney(walletCents)}
          </Text>
        }
        onPress={() => navigation.navigate('Wallet')}
      />
      <LinkRow
        variant="row"
        icon="gift"
        title={t('home.invite.title')}
        subtitle={t('home.invite.offer', referralAmounts)}
        onPress={() => navigation.navigate('Invite')}
      />
    </Group>
  );
}
