import type { User } from '@tuning/core/api/accounts';
import { formatMoney } from '@tuning/core/format';
import { tierProgress } from '@tuning/core/tiers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { tierLooks } from './tierLooks';

export function MemberCard({ me }: { me: User }): ReactElement {
  const { icon, gradient, tone } = tierLooks[me.tier];
  return (
    <Gradient name={gradient} className="gap-7 rounded-hero border border-white/15 p-5">
      <View className="flex-row items-start justify-between gap-3">
        <View className="shrink">
          <Text variant="label" tone={tone}>
            {t('home.club.yourTier')}
          </Text>
          <Text variant="wordmark" tone={tone} heading={2}>
            {t(`common.tiers.${me.tier}`)}
          </Text>
        </View>
        <Icon name={icon} size={32} tone={tone === 'night' ? tone : 'gold'} />
      </View>
      <View className="flex-row flex-wrap items-end justify-between gap-3">
        <View accessible className="shrink">
          <Text variant="secondary" tone={tone}>
            {t('home.club.spend')}
          </Text>
          <Text variant="subject" tone={tone}>
            {formatMoney(me.lifetimeSpendCents)}
          </Text>
        </View>
        <Text variant="row" tone={tone} className="shrink">
          {me.name}
        </Text>
      </View>
    </Gradient>
  );
}

export function TierProgress({ me }: { me: User }): ReactElement {
  const progress = tierProgress(me.tier, me.lifetimeSpendCents);
  if (!progress)
    return (
      <Card>
        <Text variant="row">{t('home.club.top')}</Text>
      </Card>
    );

  const tier = t(`common.tiers.${progress.next}`);
  return (
    <Card>
      <Text variant="row">
        {t('home.club.toNext', { amount: formatMoney(progress.remainingCents), tier })}
      </Text>
      <ProgressBar label={t('home.club.progress', { tier })} value={progress.share} />
      <View aria-hidden className="flex-row justify-between">
        <Text variant="secondary">{t(`common.tiers.${me.tier}`)}</Text>
        <Text variant="secondary">{tier}</Text>
      </View>
    </Card>
  );
}
