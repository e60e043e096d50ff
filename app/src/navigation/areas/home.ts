import type { Paths } from '../paths';

export type HomeRoutes = {
  Home: undefined;
  Club: undefined;
  More: undefined;
  Wallet: undefined;
  Invite: undefined;
  TrackDays: undefined;
  TrackDay: { trackDayId: string };
  StaffTrackDays: undefined;
  StaffTrackDay: { trackDayId: string };
  StaffTrackDayForm: { trackDayId?: string } | undefined;
};

export const homePaths: Paths<HomeRoutes> = {
  Home: '',
  Club: 'club',
  More: 'more',
  Wallet: 'wallet',
  Invite: 'invite',
  TrackDays: 'track-days',
  TrackDay: 'track-days/:trackDayId',
  StaffTrackDays: 'staff/track-days',
  StaffTrackDay: 'staff/track-days/:trackDayId',
  StaffTrackDayForm: 'staff/track-day-form',
};
