import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Footnote } from '@/components/Section';
import { emailFormSchema } from '@/domain/sync/emailForm';
import { useSyncController } from '@/sync/hooks';

import { Introduction } from './Introduction';
import { describeSignInError } from './signInErrors';

interface EmailStepProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactElement {
  const { cloud } = useSyncController();
  const sendCode = useMutation({
    mutationFn: (email: string) => cloud.sendCode(email),
    onSuccess: (_result, email) => onSent(email),
  });
  const formik = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: emailFormSchema,
    async onSubmit({ email }) {
      if (!sendCode.isPending) sendCode.mutate(email.trim().toLowerCase());
    },
  });
  const footer = (
    <>
      {sendCode.isError && <Notice tone="negative" message={describeSignInError(sendCode.error)} />}
      <Button label="Email me a code" isBusy={sendCode.isPending} onPress={formik.submitForm} />
    </>
  );
  return (
    <FormikProvider value={formik}>
      <Screen title="Sign in" isModal footer={footer}>
        <Introduction
          icon="mail-outline"
          title="What’s your email?"
          message="Use the same address on every phone. There’s no password."
        />
        <ListCard>
          <TextField
            name="email"
            label="Email"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            returnKeyType="send"
            onSubmitEditing={formik.submitForm}
          />
        </ListCard>
        <Footnote>
          We use your address only to send the code. The server keeps a scrambled form of it, never the
          address.
        </Footnote>
      </Screen>
    </FormikProvider>
  );
}
