import type { Paths } from '../paths';

export type AccountRoutes = {
  Welcome: undefined;
  Profile: undefined;
  Inbox: undefined;
  DeleteAccount: undefined;
};

export const accountPaths: Paths<AccountRoutes> = {
  Welcome: 'welcome',
  Profile: 'profile',
  Inbox: 'inbox',
  DeleteAccount: 'delete-account',
};
