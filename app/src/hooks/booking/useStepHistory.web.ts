import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { editDraft, STEPS, useBookingDraft, type Step } from '../../store/bookingDraft';

/** React Navigation's id for the browser's current entry, if that is the booking screen's. */
const bookEntryId = (): string | undefined =>
  location.pathname.endsWith('/book') ? history.state?.id : undefined;
const stepOfEntry = (): Step | undefined => STEPS.find((step) => step === history.state?.step);

function reopen(step: Step | undefined): void {
  const draft = useBookingDraft.getState();
  // The entries outlive their draft, and an unanswered request must stay as it was sent.
  if (draft.unanswered || !Object.values(draft).some(Boolean)) return;
  editDraft({ reopened: step === 'summary' ? undefined : step });
}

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
    function onMove(event: PopStateEvent): void {
      const from = entryId.current;
      entryId.current = bookEntryId();
      // Arriving from another screen, or leaving for one, is React Navigation's to handle.
      if (!from || from !== entryId.current) return;
      event.stopImmediatePropagation();
      reopen(stepOfEntry());
    }
    entryId.current = bookEntryId();
    addEventListener('popstate', onMove, { capture: true });
    return () => {
      removeEventListener('popstate', onMove, { capture: true });
      lastShown.current = undefined;
    };
  }, [focused]);

  useEffect(() => {
    if (!focused || !shown) return;
    const left = lastShown.current;
    lastShown.current = shown;
    if (!left || left === shown || stepOfEntry() === shown || !bookEntryId()) return;
    entryId.current = bookEntryId();
    history.replaceState({ ...history.state, step: left }, '');
    history.pushState({ ...history.state, step: shown }, '');
  }, [focused, shown]);
}
