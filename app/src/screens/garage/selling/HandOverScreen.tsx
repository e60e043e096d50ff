import type { Car } from '@tuning/core/api/cars';
import { formatMoment } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, SectionCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useHandOver } from '../../../hooks/garage/useHandOver';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { shareText } from '../../../services/shareText';
import { toast } from '../../../store/toast';
import { CarStatus } from '../car/CarSummary';
import { WithProfile } from '../WithProfile';

function Terms({ title, lines, kept }: { title: string; lines: string[]; kept?: boolean }): ReactElement {
  return (
    <SectionCard title={title}>
      {lines.map((line) => (
        <View key={line} className="flex-row items-center gap-2.5">
          <Icon name={kept ? 'lock' : 'check'} size={13} tone={kept ? 'muted' : 'good'} />
          <Text className="flex-1">{line}</Text>
        </View>
      ))}
    </SectionCard>
  );
}

function CodeCard({ car, code, moment }: { car: Car; code: string; moment: string }): ReactElement {
  const grouped = `${code.slice(0, 5)}-${code.slice(5)}`;
  async function share(): Promise<void> {
    const text = t('garage.handOver.shareText', { car: `${car.make} ${car.model}`, code: grouped, moment });
    if ((await shareText(text)) === 'copied') toast(t('garage.handOver.copied'));
  }
  return (
    <Card outline="accent">
      <View aria-live="polite" className="items-center gap-1 py-2">
        <Text variant="label">{t('garage.handOver.code')}</Text>
        <Text selectable variant="wordmark" tone="accent" className="text-center tracking-widest">
          {grouped}
        </Text>
        <Text variant="secondary">{t('garage.handOver.expires', { moment })}</Text>
      </View>
      <Button icon="share-alt" label={t('garage.handOver.share')} onPress={share} />
    </Card>
  );
}

function HandOver({ car }: { car: Car }): ReactElement {
  const { code, expiresAt, making, make, withdraw } = useHandOver(car.id);
  const moment = expiresAt && formatMoment(expiresAt);
  const title = t('garage.handOver.title');
  if (car.state !== 'active') {
    return (
      <Screen title={title}>
        <CarStatus car={car} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          {!code && (
            <Button
              write
              icon="key"
              label={t(moment ? 'garage.handOver.makeAnother' : 'garage.handOver.make')}
              loading={making}
              onPress={make}
            />
          )}
          {moment ? (
            <Button write="quiet" variant="danger" label={t('garage.handOver.withdraw')} onPress={withdraw} />
          ) : null}
        </>
      }
    >
      {moment && code ? <CodeCard car={car} code={code} moment={moment} /> : null}
      {moment && !code ? <Notice icon="key" message={t('garage.handOver.live', { moment })} /> : null}
      <Text>{t('garage.handOver.intro', { name: car.name })}</Text>
      <Terms
        title={t('garage.handOver.getsTitle')}
        lines={(['car', 'build', 'book'] as const).map((line) => t(`garage.handOver.gets.${line}`))}
      />
      <Terms
        kept
        title={t('garage.handOver.staysTitle')}
        lines={(['money', 'private', 'you'] as const).map((line) => t(`garage.handOver.stays.${line}`))}
      />
    </Screen>
  );
}

export function HandOverScreen({ route }: ScreenProps<'HandOver'>): ReactElement {
  return (
    <WithProfile carId={route.params.carId} title={t('garage.handOver.title')}>
      {({ car }) => <HandOver car={car} />}
    </WithProfile>
  );
}
