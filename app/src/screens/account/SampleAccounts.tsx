import type { SampleAccount } from '@tuning/core/api/workshop';
import type { ReactElement } from 'react';
import { Group } from '../../components/Group';
import { LinkRow } from '../../components/LinkRow';
import { useSampleSignIn } from '../../hooks/account/useSignIn';
import { t } from '../../i18n';
import { SignInFailure } from './SignInFailure';

/** The demo's one-tap ways in. */
export function SampleAccounts({ accounts }: { accounts: SampleAccount[] }): ReactElement {
  const signIn = useSampleSignIn();
  return (
    <>
      <Group label={t('account.demo.accounts')}>
        {accounts.map(({ email, name, description }) => (
          <LinkRow
            key={email}
            variant="row"
            icon="user"
            title={name}
            subtitle={description}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </Group>
      <SignInFailure error={signIn.error} />
    </>
  );
}
