import { useState, type ReactNode } from 'react';
import type { Credentials } from '../../session/stored-credentials';
import { CodeScreen } from './code-screen';
import { ContactScreen } from './contact-screen';
import type { SignInContact } from './sign-in-queries';

interface SignInFlowProps {
  hasSessionExpired: boolean;
  onSignedIn: (credentials: Credentials) => void;
}

export function SignInFlow({ hasSessionExpired, onSignedIn }: SignInFlowProps): ReactNode {
  const [contact, setContact] = useState<SignInContact>({ phone: '' });
  const [challengeId, setChallengeId] = useState<string>();

  function handleCodeSent(sentContact: SignInContact, newChallengeId: string): void {
    setContact(sentContact);
    setChallengeId(newChallengeId);
  }

  if (!challengeId) {
    return (
      <ContactScreen
        initialContact={contact}
        hasSessionExpired={hasSessionExpired}
        onCodeSent={handleCodeSent}
      />
    );
  }
  return (
    <CodeScreen
      contact={contact}
      challengeId={challengeId}
      onCodeSent={handleCodeSent}
      onSignedIn={onSignedIn}
      onBack={() => setChallengeId(undefined)}
    />
  );
}
