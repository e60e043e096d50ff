import { formatMoney } from '@tuning/core/format';
import { TIER_TERMS, TIERS, type Tier } from '@tuning/core/tiers';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Group } from '../../components/Group';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useRefreshAll } from '../../hooks/home/useRefreshAll';
import { t } from '../../i18n';
import { MemberCard, TierProgress } from './MemberCard';
import { RewardRows } from './RewardRows';
import { tierLooks } from './tierLooks';

function TierRow({ tier, held }: { tier: Tier; held: boolean }): ReactElement {
  const { fromCents, discountPct: pct } = TIER_TERMS[tier];
  return (
    <LinkRow
      variant="row"
      icon={tierLooks[tier].icon}
      tone={held ? 'accent' : 'neutral'}
      title={t(`common.tiers.${tier}`)}
      subtitle={
        fromCents > 0 ? t('home.club.from', { amount: formatMoney(fromCents) }) : t('home.club.fromStart')
      }
      trailing={held && <Badge label={t('home.club.current')} tone="accent" icon="check" />}
    >
      <Text variant="strong" tone={pct > 0 ? 'good' : 'neutral'}>
        {pct > 0 ? t('home.club.discount', { pct }) : t('home.club.noDiscount')}
      </Text>
    </LinkRow>
  );
}

export function ClubScreen(): ReactElement {
  const me = useMe();
  return (
    <Screen title={t('home.club.title')} onRefresh={useRefreshAll()}>
      <MemberCard me={me} />
      <TierProgress me={me} />
      <Group label={t('home.club.tiers')}>
        {TIERS.map((tier) => (
          <TierRow key={tier} tier={tier} held={tier === me.tier} />
        ))}
      </Group>
      <Text variant="secondary">{t('home.club.rules')}</Text>
      <RewardRows />
    </Screen>
  );
}
