import type { User } from '@tuning/core/api/accounts';
import { formatMoney } from '@tuning/core/format';
import { REFERRER_REWARD_CENTS } from '@tuning/core/pricing';
import { TIER_TERMS, tierProgress } from '@tuning/core/tiers';
import type { ReactElement } from 'react';
import { TileRow } from '../../components/StatTile';
import { Tile } from '../../components/Tile';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { tierLooks } from '../club/tierLooks';

export function ClubTiles({ me }: { me: User }): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const pct = TIER_TERMS[me.tier].discountPct;
  const progress = tierProgress(me.tier, me.lifetimeSpendCents);
  const openClub = (): void => openTab('Club');

  return (
    <TileRow>
      <Tile
        gradient="amber"
        icon={tierLooks[me.tier].icon}
        title={t('home.tiles.member', { tier: t(`common.tiers.${me.tier}`) })}
        subtitle={pct > 0 ? t('home.tiles.discount', { pct }) : t('home.tiles.noDiscount')}
        onPress={openClub}
        action={{
          icon: 'chart-line',
          label: progress
            ? t('home.tiles.toNext', {
                amount: formatMoney(progress.remainingCents),
                tier: t(`common.tiers.${progress.next}`),
              })
            : t('home.tiles.benefits'),
          onPress: openClub,
        }}
      />
      <Tile
        gradient="slate"
        icon="wallet"
        title={formatMoney(me.walletCents)}
        subtitle={t('home.tiles.credit')}
        onPress={() => navigation.navigate('Wallet')}
        action={{
          icon: 'gift',
          label: t('home.tiles.invite', { amount: formatMoney(REFERRER_REWARD_CENTS) }),
          onPress: () => navigation.navigate('Invite'),
        }}
      />
    </TileRow>
  );
}
