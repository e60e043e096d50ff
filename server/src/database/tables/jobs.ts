import type { Millis } from '../columns';

export interface JobRow {
  id: string;
  bookingId: string;
  carId: string | null;
  status: 'in_progress' | 'completed';
  hpBefore: number;
  hpAfter: number | null;
  odometerKm: number | null;
  workCents: number | null;
  /** The invitee's discount that this job was entitled to; a small bill absorbs less. */
  referralDiscountCents: number | null;
  finalAmountCents: number | null;
  creditsUsedCents: number | null;
  startedAt: Millis;
  completedAt: Millis | null;
}

export interface JobTables {
  jobs: JobRow;
  jobUpdates: { id: string; jobId: string; authorId: string; text: string; createdAt: Millis };
  reviews: {
    id: string;
    userId: string;
    jobId: string;
    stars: number;
    text: string | null;
    createdAt: Millis;
  };
}
