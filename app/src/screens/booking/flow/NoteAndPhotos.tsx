import { MAX_NOTE_LENGTH } from '@tuning/core/api/bookings';
import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { AttachmentsField } from '../../../components/media/AttachmentsField';
import { MediaStrip } from '../../../components/media/MediaStrip';
import { useDraftPhotos } from '../../../hooks/booking/useDraftPhotos';
import { t } from '../../../i18n';
import { editDraft, useBookingDraft } from '../../../store/bookingDraft';
import type { Order } from './order';

interface NoteAndPhotosProps {
  order: Order | undefined;
  onUploadingChange: (uploading: boolean) => void;
}

export function NoteAndPhotos({ order, onUploadingChange }: NoteAndPhotosProps): ReactElement {
  const { note = '', unanswered } = useBookingDraft();
  const photos = useDraftPhotos();
  const aboutLight = order?.service.category === 'alarm_reset';
  return (
    <SectionCard title={t('booking.summary.forWorkshop')}>
      <Field
        optional
        multiline
        label={t('booking.summary.note')}
        placeholder={t(aboutLight ? 'booking.summary.lightPlaceholder' : 'booking.summary.notePlaceholder')}
        limit={MAX_NOTE_LENGTH}
        value={note}
        error={order?.errors.note}
        readOnly={unanswered !== undefined}
        onChangeText={(typed) => editDraft({ note: typed })}
      />
      {unanswered ? (
        <MediaStrip media={photos} />
      ) : (
        <AttachmentsField
          optional
          label={t('booking.summary.photos')}
          hint={aboutLight ? t('booking.summary.lightPhoto') : undefined}
          value={photos}
          onChange={(media) => editDraft({ photos: media })}
          onPendingChange={onUploadingChange}
        />
      )}
    </SectionCard>
  );
}
