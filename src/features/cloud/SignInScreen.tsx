import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { useServices } from '@/services/services';
import { useIsSignedIn } from '@/sync/hooks';

import { CodeStep } from './CodeStep';
import { DeviceOnlyState } from './DeviceOnlyState';
import { EmailStep } from './EmailStep';
import { SignedInStep } from './SignedInStep';

export function SignInScreen(): ReactElement {
  const { cloud } = useServices();
  const isSignedIn = useIsSignedIn();
  const [{ email, isCodeSent }, setRequest] = useState({ email: '', isCodeSent: false });
  if (!cloud) {
    return (
      <Screen title="Sign in" isModal>
        <DeviceOnlyState />
      </Screen>
    );
  }
  if (isSignedIn) return <SignedInStep />;
  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setRequest({ email, isCodeSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onSent={(sentEmail) => setRequest({ email: sentEmail, isCodeSent: true })}
    />
  );
}
