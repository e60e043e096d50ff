import { useFocusEffect } from '@react-navigation/native';
import type { Media } from '@tuning/core/api/media';
import { useCallback } from 'react';
import { call } from '../../api/client';
import { hasStatus } from '../../api/errors';
import { t } from '../../i18n';
import { editDraft, useBookingDraft } from '../../store/bookingDraft';
import { toast } from '../../store/toast';
import { useOnline } from '../useOnline';

function replacePhoto(id: string, replacements: Media[]): void {
  const { photos } = useBookingDraft.getState();
  editDraft({ photos: photos?.flatMap((photo) => (photo.id === id ? replacements : photo)) });
}

async function renew({ id }: Media): Promise<void> {
  try {
    replacePhoto(id, [await call('GET /uploads/:id', { params: { id } })]);
  } catch (error) {
    if (!hasStatus(error, 404)) return;
    replacePhoto(id, []);
    toast(t('booking.summary.photoGone'), { tone: 'bad' });
  }
}

/** A draft outlasts its photos' signed addresses, and in the end the unused photos themselves. */
export function useDraftPhotos(): Media[] {
  const online = useOnline();
  useFocusEffect(
    useCallback(() => {
      if (online) useBookingDraft.getState().photos?.forEach((photo) => void renew(photo));
    }, [online]),
  );
  return useBookingDraft(({ photos }) => photos) ?? [];
}
