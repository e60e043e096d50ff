import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useBookEntry } from '../../hooks/booking/useBookEntry';
import { useBookingFlow, type BookingFlow } from '../../hooks/booking/useBookingFlow';
import { useHardwareBack } from '../../hooks/booking/useHardwareBack';
import { useStepHistory } from '../../hooks/booking/useStepHistory';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { clearDraft, editDraft, STEPS, useBookingDraft } from '../../store/bookingDraft';
import { confirm } from '../../store/confirm';
import { CarStep } from './flow/CarStep';
import { ConfirmBar } from './flow/ConfirmBar';
import { NoteAndPhotos } from './flow/NoteAndPhotos';
import { orderOf } from './flow/order';
import { ServiceStep } from './flow/ServiceStep';
import { StepHeader } from './flow/StepHeader';
import { SummaryStep } from './flow/SummaryStep';
import { TimeStep } from './flow/TimeStep';
import { OfflineNote } from './OfflineNote';

async function startOver(): Promise<void> {
  const { note, photos = [], unanswered } = useBookingDraft.getState();
  const question = {
    title: t('booking.flow.startOverTitle'),
    message: t(unanswered ? 'booking.flow.startOverUnanswered' : 'booking.flow.startOverMessage'),
    confirmLabel: t('booking.flow.startOver'),
    danger: true,
  };
  const losesSomething = note || photos.length > 0 || unanswered;
  if (!losesSomething || (await confirm(question))) clearDraft();
}

function ChoiceStep({ flow, scrollToEnd }: { flow: BookingFlow; scrollToEnd: () => void }): ReactElement {
  const problem = useBookingDraft((draft) => draft.problem);
  if (flow.awaited) return <QueryView query={flow.awaited}>{() => null}</QueryView>;
  if (flow.settling) return <Skeleton />;
  return (
    <>
      {problem ? (
        <Notice
          tone="bad"
          title={flow.step === 'time' ? t('booking.flow.pickAnother') : undefined}
          message={problem}
        />
      ) : null}
      <OfflineNote />
      {flow.quote && flow.step !== 'time' && (
        <Notice icon="file-invoice" message={t('booking.flow.quoteBound')} />
      )}
      {flow.step === 'service' && <ServiceStep flow={flow} />}
      {flow.step === 'car' && <CarStep flow={flow} />}
      {flow.step === 'time' && <TimeStep flow={flow} onSlotsOutOfView={scrollToEnd} />}
    </>
  );
}

export function BookScreen({ route }: ScreenProps<'Book'>): ReactElement {
  useBookEntry(route.params);
  const draft = useBookingDraft();
  const flow = useBookingFlow();
  const me = useMe();
  const order = flow.step === 'summary' && !flow.awaited ? orderOf(flow, draft, me) : undefined;
  const [uploading, setUploading] = useState(false);

  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [flow.step]);

  const previous = flow.car && !draft.unanswered ? STEPS[STEPS.indexOf(flow.step) - 1] : undefined;
  const onBack = previous && ((): void => editDraft({ reopened: previous }));
  useHardwareBack(onBack);
  useStepHistory(flow.awaited || flow.settling ? undefined : flow.step);
  const begun = Object.values(draft).some(Boolean);

  return (
    <Screen
      title={t('booking.flow.title')}
      onBack={onBack}
      actions={
        begun && <Button small variant="ghost" label={t('booking.flow.startOver')} onPress={startOver} />
      }
      footer={order && <ConfirmBar order={order} uploading={uploading} />}
      scrollRef={scroll}
    >
      <StepHeader flow={flow} />
      {order ? (
        <SummaryStep order={order} />
      ) : (
        <ChoiceStep flow={flow} scrollToEnd={() => scroll.current?.scrollToEnd()} />
      )}
      {/* Hidden rather than removed while photos upload, so that a choice can be changed meanwhile. */}
      {(order || uploading) && (
        <View className={order ? undefined : 'hidden'}>
          <NoteAndPhotos order={order} onUploadingChange={setUploading} />
        </View>
      )}
    </Screen>
  );
}
