import type { Bit, Millis } from '../columns';

export interface JobRow {
  id: string;
  bookingId: string;
  carId: string | null;
  status: 'in_progress' | 'completed';
  hpBefore: number;
  hpAfter: number | null;
  /** `hpAfter` was left at `hpBefore`, so it follows when an earlier job's power is corrected. */
  keptPower: Bit | null;
  torqueNm: number | null;
  odometerKm: number | null;
  workDone: string | null;
  advice: string | null;
  /** JSON of the bill's parts and labour lines. */
  lines: string | null;
  workCents: number | null;
  /** The invitee's discount that this job was entitled to; a small bill absorbs less. */
  referralDiscountCents: number | null;
  finalAmountCents: number | null;
  creditsUsedCents: number | null;
  startedAt: Millis;
  completedAt: Millis | null;
}

export interface JobCorrectionRow {
  id: string;
  jobId: string;
  authorId: string;
  reason: string;
  /** JSON of each figure's old and new value. */
  changes: string;
  createdAt: Millis;
}

export interface ReviewRow {
  id: string;
  userId: string;
  jobId: string;
  stars: number;
  text: string | null;
  createdAt: Millis;
}

export interface JobTables {
  jobs: JobRow;
  jobUpdates: { id: string; jobId: string; authorId: string; text: string; createdAt: Millis };
  jobCorrections: JobCorrectionRow;
  reviews: ReviewRow;
}
