import { useQuery } from '@tanstack/react-query';
import type { User } from '@tuning/core/api/accounts';
import { useState } from 'react';
import { call } from '../api/client';
import { updateUser, useSession } from '../store/session';

/** Whether there is a session whose sign-up is finished. */
export function useSignedIn(): boolean {
  return useSession(({ user }) => user?.registered === true);
}

/** The signed-in user, at once from the device and kept fresh from the server. For signed-in screens. */
export function useMe(): User {
  const user = useSession((session) => session.user);
  // A screen is still drawn while it slides away after sign-out.
  const [userAtMount] = useState(user);
  useQuery({
    queryKey: ['me'],
    queryFn: async () => {
      const fresh = await call('GET /me');
      await updateUser(fresh);
      return fresh;
    },
    enabled: user !== null,
    meta: { persist: false },
  });
  const me = user ?? userAtMount;
  if (!me) throw new Error('useMe needs a session.');
  return me;
}
