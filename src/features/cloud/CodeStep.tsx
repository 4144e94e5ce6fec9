import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Caption } from '@/components/Text';
import { useSyncController } from '@/sync/hooks';
import { SPACING } from '@/theme/metrics';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ForeignBooksSheet } from './ForeignBooksSheet';
import { Introduction } from './Introduction';
import { describeSignInError } from './signInErrors';
import { useCodeSignIn } from './useCodeSignIn';

const RESEND_DELAY_SECONDS = 30;

/** Waits before it offers a resend, because each one invalidates the code that is still on its way. */
function ResendButton({ email, onSent }: { email: string; onSent: () => void }): ReactElement {
  const { cloud } = useSyncController();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;
  const resend = useMutation({
    mutationFn: () => cloud.sendCode(email),
    onSuccess() {
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      onSent();
    },
  });

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <>
      {resend.isError && <Notice tone="negative" message={describeSignInError(resend.error)} />}
      {resend.isSuccess && isWaiting && (
        <Notice
          tone="positive"
          icon="checkmark-circle-outline"
          message="We sent a new code. The old one no longer works."
        />
      )}
      {isWaiting ? (
        <Caption align="center" isTabular style={{ paddingVertical: SPACING.md }}>
          No email? Check spam, or resend in {remainingSeconds} s.
        </Caption>
      ) : (
        <Button
          label="Send a new code"
          variant="plain"
          isBusy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </>
  );
}

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const signIn = useCodeSignIn(email);
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  function changeCode(nextCode: string): void {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    setIsIncomplete(false);
    if (nextCode.length === CODE_LENGTH) signIn.submit(nextCode);
    else signIn.reset();
  }

  function submitCode(): void {
    if (code.length === CODE_LENGTH) signIn.submit(code);
    else setIsIncomplete(true);
  }

  const requestError = signIn.error && describeSignInError(signIn.error);
  return (
    <Screen
      title="Sign in"
      isModal
      footer={<Button label="Sign in" isBusy={signIn.isPending} onPress={submitCode} />}
    >
      <Introduction
        icon="mail-open-outline"
        title="Check your email"
        message={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <CodeInput
        code={code}
        error={isIncomplete ? `Enter all ${CODE_LENGTH} digits.` : requestError}
        onChange={changeCode}
      />
      <View>
        <ResendButton email={email} onSent={() => changeCode('')} />
        <Button label="Use a different address" variant="plain" onPress={onChangeEmail} />
      </View>
      {signIn.needsChoice && (
        <ForeignBooksSheet
          email={email}
          onChoose={(choice) => signIn.submit(code, choice)}
          onClose={signIn.reset}
        />
      )}
    </Screen>
  );
}
