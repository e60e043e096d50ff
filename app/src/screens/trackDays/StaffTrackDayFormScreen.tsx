import { newTrackDaySchema, TRACK_DAY_TEXT_LIMIT, type TrackDay } from '@tuning/core/api/trackDays';
import { dayOfInstant } from '@tuning/core/days';
import { formatTime } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { DateField, TimeField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { input } from '../../components/form/inputs';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useTrackDay } from '../../hooks/home/useTrackDays';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { toast } from '../../store/toast';

const USUAL_START = '09:00';

function TrackDayForm({ trackDay }: { trackDay?: TrackDay }): ReactElement {
  const navigation = useAppNavigation();
  const add = useWrite('POST /staff/track-days');
  const edit = useWrite('PATCH /staff/track-days/:id');
  const form = useSchemaForm({
    schema: newTrackDaySchema,
    fields: {
      title: input.text(trackDay?.title),
      circuit: input.text(trackDay?.circuit),
      date: input.value(trackDay ? dayOfInstant(trackDay.date) : ''),
      time: input.value(trackDay ? formatTime(trackDay.date) : USUAL_START),
      placesTotal: input.whole(trackDay?.placesTotal),
      priceCents: input.money(trackDay?.priceCents),
      description: input.text(trackDay?.description),
    },
    toBody: ({ date, time, ...rest }) => ({ ...rest, date: `${date}T${time}` }),
    onSubmit: async (body) => {
      await (trackDay ? edit.mutateAsync({ params: { id: trackDay.id }, body }) : add.mutateAsync({ body }));
      toast(t('home.trackDayEditor.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t(trackDay ? 'home.trackDayEditor.edit' : 'home.trackDayEditor.add')}
      footer={<SubmitButton form={form} />}
    >
      <Field label={t('home.trackDayEditor.name')} {...form.text('title')} />
      <Field label={t('home.trackDays.circuit')} {...form.text('circuit')} />
      <DateField label={t('home.trackDays.date')} {...form.bind('date')} />
      <TimeField label={t('home.trackDays.time')} {...form.bind('time')} />
      <Field label={t('home.trackDayEditor.places')} {...form.text('placesTotal')} />
      <Field label={t('home.trackDays.price')} {...form.text('priceCents')} />
      <Field
        label={t('home.trackDayEditor.description')}
        optional
        multiline
        limit={TRACK_DAY_TEXT_LIMIT}
        {...form.text('description')}
      />
    </Screen>
  );
}

function EditTrackDay({ trackDayId }: { trackDayId: string }): ReactElement {
  const query = useTrackDay(trackDayId);
  if (query.data) return <TrackDayForm trackDay={query.data} />;
  return (
    <Screen title={t('home.trackDayEditor.edit')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function StaffTrackDayFormScreen({ route }: ScreenProps<'StaffTrackDayForm'>): ReactElement {
  const trackDayId = route.params?.trackDayId;
  return trackDayId ? <EditTrackDay trackDayId={trackDayId} /> : <TrackDayForm />;
}
