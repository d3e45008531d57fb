import type { Language } from '@portal/contract/fields';
import { useState, type ReactNode } from 'react';
import type { Credentials } from '../../session/stored-credentials';
import { CodeScreen } from './code-screen';
import { ContactScreen } from './contact-screen';
import { LanguageButton } from './language-button';
import { ReviewerScreen } from './reviewer-screen';
import type { Challenges, SignInContact, SignInMode } from './sign-in-queries';

interface SignInFlowProps {
  hasSessionExpired: boolean;
  onSignedIn: (credentials: Credentials) => void;
}

export function SignInFlow({ hasSessionExpired, onSignedIn }: SignInFlowProps): ReactNode {
  const [contact, setContact] = useState<SignInContact>({ phone: '' });
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [challenges, setChallenges] = useState<Challenges>();
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const [isReviewer, setIsReviewer] = useState(false);
  const languageButton = <LanguageButton onChosen={setChosenLanguage} />;

  function openContactScreen(nextMode: SignInMode): void {
    setMode(nextMode);
    setChallenges(undefined);
  }

  if (isReviewer) {
    return (
      <ReviewerScreen
        headerAction={languageButton}
        onSignedIn={onSignedIn}
        onBack={() => setIsReviewer(false)}
      />
    );
  }
  if (!challenges) {
    return (
      <ContactScreen
        mode={mode}
        headerAction={languageButton}
        initialContact={contact}
        hasSessionExpired={hasSessionExpired}
        onModeChange={setMode}
        onReviewerSignIn={() => setIsReviewer(true)}
        onCodeSent={(sentContact, challenge) => {
          setContact(sentContact);
          setChallenges([challenge]);
        }}
      />
    );
  }
  return (
    <CodeScreen
      contact={contact}
      mode={mode}
      headerAction={languageButton}
      challenges={challenges}
      chosenLanguage={chosenLanguage}
      onCodeResent={(challenge) => setChallenges([challenge, ...challenges])}
      onSignedIn={onSignedIn}
      onBack={openContactScreen}
    />
  );
}
