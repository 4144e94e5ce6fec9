import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { SignInGrant } from '@/services/cloudBackend';
import { useSyncController } from '@/sync/hooks';
import type { ForeignBooksChoice } from '@/sync/syncController';

interface CodeSignIn {
  submit(code: string, choice?: ForeignBooksChoice): void;
  /** Clears the error, or withdraws the question. */
  reset(): void;
  isPending: boolean;
  /** The code was right, but the phone's books belong to another account. Submit it again with a choice. */
  needsChoice: boolean;
  error: Error | null;
}

export function useCodeSignIn(email: string): CodeSignIn {
  const controller = useSyncController();
  // A code works once, so its grant is kept for the choice and for a retry.
  const verifiedRef = useRef<{ code: string; grant: SignInGrant } | null>(null);
  const { mutate, reset, isPending, data, error } = useMutation({
    async mutationFn({ code, choice }: { code: string; choice?: ForeignBooksChoice }) {
      if (verifiedRef.current?.code !== code) {
        verifiedRef.current = { code, grant: await controller.cloud.verifyCode(email, code) };
      }
      return controller.signIn(verifiedRef.current.grant, choice);
    },
  });
  return {
    submit: (code, choice) => mutate({ code, choice }),
    reset,
    isPending,
    needsChoice: data === false,
    error,
  };
}
