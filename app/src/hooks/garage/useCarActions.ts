import type { Car } from '@tuning/core/api/cars';
import { t } from '../../i18n';
import { toast, toastError } from '../../store/toast';
import { useOpenTab } from '../useAppNavigation';
import { useWrite } from '../useWrite';
import { selectCar } from './useSelectedCar';

type CarActions = Record<'makeDefault' | 'archive' | 'restore' | 'remove', () => void> & { busy: boolean };

export function useCarActions({ id, name }: Car): CarActions {
  const openTab = useOpenTab();
  const leave = (message: string): void => {
    toast(message);
    openTab('Garage');
  };
  const makeDefault = useWrite('PATCH /cars/:id/default', {
    onError: toastError,
    onSuccess: () => {
      selectCar(id);
      toast(t('garage.car.madeDefault', { name }));
    },
  });
  const archive = useWrite('PATCH /cars/:id/archive', {
    onError: toastError,
    onSuccess: () => leave(t('garage.archive.done', { name })),
  });
  const restore = useWrite('PATCH /cars/:id/restore', {
    onError: toastError,
    onSuccess: () => leave(t('garage.archive.restored', { name })),
  });
  const remove = useWrite('DELETE /cars/:id', {
    onError: toastError,
    onSuccess: () => leave(t('garage.remove.done', { name })),
  });

  const input = { params: { id } };
  return {
    makeDefault: () => makeDefault.mutate(input),
    archive: () => archive.mutate(input),
    restore: () => restore.mutate(input),
    remove: () => remove.mutate(input),
    busy: [makeDefault, archive, restore, remove].some(({ isPending }) => isPending),
  };
}
