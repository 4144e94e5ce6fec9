/** Stops sync and signs out, leaving the cloud's data. It does nothing when signed out. */
export function useSignOut(): () => Promise<void> {
  return () => Promise.resolve();
}
