import type { Referral } from '@tuning/core/api/club';
import { formatDate } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { GroupLabel } from '../../components/Group';
import { Hero } from '../../components/Hero';
import { LinkRow } from '../../components/LinkRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useReferrals } from '../../hooks/home/useClub';
import { useMe } from '../../hooks/useMe';
import { useWorkshop } from '../../hooks/useWorkshop';
import { t } from '../../i18n';
import { copyText } from '../../services/clipboard';
import { shareText } from '../../services/shareText';
import { toast } from '../../store/toast';
import { apiOrigin } from '../../api/origin';
import { referralAmounts } from './RewardRows';

function CodeCard(): ReactElement {
  const code = useMe().referralCode;
  const workshop = useWorkshop().data?.name ?? t('home.invite.workshop');
  const notCopied = (): void => toast(t('home.invite.notCopied'), { tone: 'bad' });

  const copy = async (): Promise<void> =>
    (await copyText(code)) ? toast(t('home.invite.copied')) : notCopied();
  const share = async (): Promise<void> => {
    const outcome = await shareText(
      t('home.invite.message', { ...referralAmounts, workshop, code, address: apiOrigin() }),
    );
    if (outcome === 'copied') toast(t('home.invite.invitationCopied'));
  };

  return (
    <Card>
      <View className="mb-1 items-center gap-1 rounded-card border border-dashed border-accent bg-inset px-2 py-4">
        <Text variant="label">{t('home.invite.code')}</Text>
        <Text selectable variant="wordmark" tone="accent" className="max-w-full text-center tracking-widest">
          {code}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label={t('home.invite.copy')}
          icon="copy"
          variant="secondary"
          onPress={copy}
          className="grow"
        />
        <Button label={t('home.invite.share')} icon="share-alt" onPress={share} className="grow" />
      </View>
    </Card>
  );
}

function FriendRow({ friend }: { friend: Referral }): ReactElement {
  const tone = friend.status === 'rewarded' ? 'good' : 'neutral';
  return (
    <LinkRow
      icon="user"
      tone={tone}
      title={friend.name ?? t('home.invite.former')}
      subtitle={t('home.invite.joined', { date: formatDate(friend.createdAt) })}
      trailing={<Badge tone={tone} label={t(`home.invite.${friend.status}`, referralAmounts)} />}
    />
  );
}

export function InviteScreen(): ReactElement {
  return (
    <Screen title={t('home.invite.title')} scroll={false}>
      <PagedList
        query={useReferrals()}
        header={
          <>
            <Hero
              icon="gift"
              title={t('home.invite.offer', referralAmounts)}
              subtitle={t('home.invite.terms', referralAmounts)}
            />
            <CodeCard />
            <GroupLabel>{t('home.invite.friends')}</GroupLabel>
          </>
        }
        renderItem={(friend) => <FriendRow friend={friend} />}
        empty={
          <EmptyState
            icon="user-friends"
            title={t('home.invite.empty')}
            message={t('home.invite.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}
