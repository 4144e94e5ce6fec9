import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ProgressListener } from '@/store/backup/format';

export type ProgressMutation<Result, Input> = UseMutationResult<Result, Error, Input> & {
  /** From 0 to 1. */
  fraction: number;
};

/** A mutation for long work on the JavaScript thread. It yields at each progress report, and stops after unmount. */
export function useProgressMutation<Result, Input = void>(
  runTask: (input: Input, onProgress: ProgressListener) => Promise<Result>,
): ProgressMutation<Result, Input> {
  const [fraction, setFraction] = useState(0);
  const currentRunRef = useRef<symbol | null>(null);

  useEffect(
    () => () => {
      currentRunRef.current = null;
    },
    [],
  );

  const mutation = useMutation({
    mutationFn(input: Input) {
      const run = Symbol();
      currentRunRef.current = run;
      setFraction(0);
      return runTask(input, async (nextFraction) => {
        if (currentRunRef.current !== run)
          throw new Error('The task was cancelled by an unmount or a later run');
        // Whole percentages bound the number of renders.
        setFraction(Math.floor(nextFraction * 100) / 100);
        await new Promise((resolve) => setTimeout(resolve, 0));
      });
    },
  });
  return { ...mutation, fraction };
}
