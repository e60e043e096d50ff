import type { Step } from '../../store/bookingDraft';

/** Only a browser has a history to keep the steps in. */
export function useStepHistory(_shown: Step | undefined): void {}
