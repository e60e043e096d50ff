import type { WalletEntryType } from '@tuning/core/api/club';
import type { Bit, Millis } from '../columns';

export interface WalletEntryRow {
  id: string;
  userId: string;
  type: WalletEntryType;
  amountCents: number;
  refId: string;
  createdAt: Millis;
}

export interface ReferralRow {
  id: string;
  referrerId: string;
  inviteeId: string;
  status: 'pending' | 'rewarded';
  inviteeDiscountCents: number;
  inviteeDiscountUsed: Bit;
  createdAt: Millis;
}

export interface TrackDayRow {
  id: string;
  title: string;
  circuit: string;
  date: Millis;
  placesTotal: number;
  priceCents: number;
  description: string;
}

export interface ClubTables {
  walletEntries: WalletEntryRow;
  referrals: ReferralRow;
  trackDays: TrackDayRow;
  trackDayInterests: { trackDayId: string; userId: string; createdAt: Millis };
}
