export const SLOW_DELAY_MS = 5000;

export async function waitIfSlow(result: string): Promise<void> {
  if (result === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
}

/** Applies the `slow` and `failed` results that most stand-ins share. */
export async function applyResult(standInName: string, result: string): Promise<void> {
  await waitIfSlow(result);
  if (result === 'failed') throw new Error(`The ${standInName} stand-in is set to fail`);
}
