import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { editDraft, STEPS, useBookingDraft, type BookingDraft, type Step } from '../../store/bookingDraft';

/** React Navigation's id for the browser's current entry, if that is the booking screen's. */
const bookEntryId = (): string | undefined =>
  location.pathname.endsWith('/book') ? history.state?.id : undefined;

/** The entries outlive their draft, and an unanswered request must stay as it was sent. */
const canReopen = (draft: BookingDraft): boolean => !draft.unanswered && Object.values(draft).some(Boolean);

/**
 * Gives each step that the customer reaches an entry in the browser's history, for Back and Forward. The
 * entries share one id, so React Navigation takes them for one screen. `shown` is undefined while loading.
 */
export function useStepHistory(shown: Step | undefined): void {
  const focused = useIsFocused();
  const entryId = useRef<string>(undefined);
  const lastShown = useRef<Step>(undefined);

  useEffect(() => {
    if (!focused) return;
    function onMove({ state }: PopStateEvent): void {
      const from = entryId.current;
      entryId.current = bookEntryId();
      // Arriving from another screen, or leaving for one, is React Navigation's to handle.
      if (!from || from !== entryId.current || !canReopen(useBookingDraft.getState())) return;
      // It has also just rewritten this entry, without its step.
      history.replaceState(state, '');
      const step = STEPS.find((name) => name === state?.step);
      lastShown.current = step ?? lastShown.current;
      editDraft({ reopened: step === 'summary' ? undefined : step });
    }
    entryId.current = bookEntryId();
    addEventListener('popstate', onMove);
    return () => {
      removeEventListener('popstate', onMove);
      lastShown.current = undefined;
    };
  }, [focused]);

  useEffect(() => {
    if (!focused || !shown) return;
    const left = lastShown.current;
    lastShown.current = shown;
    if (!left || left === shown || !bookEntryId()) return;
    entryId.current = bookEntryId();
    history.replaceState({ ...history.state, step: left }, '');
    history.pushState({ ...history.state, step: shown }, '');
  }, [focused, shown]);
}
