import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useProviderOffers, useProviderSignIn } from '../../hooks/account/useProviders';
import { useWorkshop } from '../../hooks/useWorkshop';
import { t } from '../../i18n';
import { Brand } from './Brand';
import { ProviderButton } from './ProviderButton';
import { SampleAccounts } from './SampleAccounts';
import { SignInFailure } from './SignInFailure';

/** `onEmail` gets a nonce when a provider sign-in needs an email code to go on. */
export function WaysIn({ onEmail }: { onEmail: (linkNonce?: string) => void }): ReactElement {
  const workshop = useWorkshop();
  const offers = useProviderOffers();
  const signIn = useProviderSignIn(onEmail);
  const demo = workshop.data?.demo;

  function reload(): void {
    void workshop.refetch();
    void offers.refetch();
  }

  return (
    <Screen width="narrow">
      <Brand name={workshop.data?.name ?? t('account.welcome.unnamedWorkshop')} />
      {demo && <SampleAccounts accounts={demo.accounts} />}
      <SignInFailure error={offers.error} onRetry={reload} />
      <SignInFailure error={signIn.error} />
      {offers.data?.map((offer) => (
        <ProviderButton
          key={offer.provider}
          provider={offer.provider}
          loading={signIn.isPending && signIn.variables.provider === offer.provider}
          onPress={() => !signIn.isPending && signIn.mutate(offer)}
        />
      ))}
      <Button icon="envelope" label={t('account.welcome.withEmail')} onPress={() => onEmail()} />
      {demo && offers.data?.length === 0 && (
        <Text variant="secondary" className="text-center">
          {t('account.demo.noProviders')}
        </Text>
      )}
    </Screen>
  );
}
