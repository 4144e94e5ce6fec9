import type { Links } from '@/services/links';

/** `initialUrl` is the link that launched the app. */
export function createFakeLinks(_initialUrl: string | null): Links {
  return {};
}
