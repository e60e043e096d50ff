import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { t } from '../i18n';
import { useQuestion } from '../store/confirm';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { Text } from './Text';
import { ToastView } from './ToastView';

function ConfirmDialog(): ReactElement | null {
  const asked = useQuestion((state) => state.asked);
  if (!asked) return null;
  return (
    <DialogFrame
      title={asked.title}
      onClose={() => asked.answer(false)}
      footer={
        <>
          <Button
            label={asked.confirmLabel}
            variant={asked.danger ? 'danger' : 'primary'}
            onPress={() => asked.answer(true)}
          />
          <Button
            label={asked.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => asked.answer(false)}
          />
        </>
      }
    >
      <Text variant="input" tone="muted">
        {asked.message}
      </Text>
    </DialogFrame>
  );
}

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Draws toasts and questions. The app and each open sheet or dialog has one, and the topmost draws:
 * a modal window covers what is outside it, and iOS opens a second one only from within the first.
 */
export function OverlayHost({ root }: { root?: boolean }): ReactElement | null {
  const id = useId();
  const topmost = useHosts(({ ids }) => (root ? ids.length === 0 : ids.at(-1) === id));
  useEffect(() => {
    if (root) return;
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, root]);

  if (!topmost) return null;
  return (
    <>
      <ToastView />
      <ConfirmDialog />
    </>
  );
}
