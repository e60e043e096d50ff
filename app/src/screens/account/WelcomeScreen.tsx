import { useState, type ReactElement } from 'react';
import { useSession } from '../../store/session';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { RegisterStep } from './RegisterStep';
import { WaysIn } from './WaysIn';

function SignIn(): ReactElement {
  const [step, setStep] = useState<'ways' | 'email' | 'code'>('ways');
  const [email, setEmail] = useState('');
  const [linkNonce, setLinkNonce] = useState<string>();

  if (step === 'code')
    return <CodeStep email={email} linkNonce={linkNonce} onBack={() => setStep('email')} />;
  if (step === 'email') {
    return (
      <EmailStep
        email={email}
        linking={linkNonce !== undefined}
        onBack={() => setStep('ways')}
        onSent={(address) => {
          setEmail(address);
          setStep('code');
        }}
      />
    );
  }
  return (
    <WaysIn
      onEmail={(nonce) => {
        setLinkNonce(nonce);
        setStep('email');
      }}
    />
  );
}

/** A session whose sign-up is unfinished is stored like any other, so an interrupted sign-up resumes. */
export function WelcomeScreen(): ReactElement {
  const user = useSession((session) => session.user);
  return user && !user.registered ? <RegisterStep user={user} /> : <SignIn />;
}
