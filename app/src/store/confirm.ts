import { create } from 'zustand';
import { t } from '../i18n';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action destroys something. */
  danger?: boolean;
}

export const useQuestion = create<{ asked: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  asked: null,
}));

/** Asks in a dialog, and resolves with whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ asked: null });
      resolve(yes);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.form.discardTitle'),
    message: t('common.form.discardMessage'),
    confirmLabel: t('common.form.discard'),
    cancelLabel: t('common.form.keepEditing'),
    danger: true,
  });
}
