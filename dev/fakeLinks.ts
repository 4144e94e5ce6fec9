import type { Links } from '@/services/links';

interface FakeLinks extends Links {
  /** Opens the running app with `url`, as a widget or a shortcut does. */
  openUrl(url: string): void;
}

/** `initialUrl` is the link that launched the app. */
export function createFakeLinks(initialUrl: string | null): FakeLinks {
  let retainedUrl = initialUrl;
  let subscriber: ((url: string) => void) | null = null;

  function openUrl(url: string): void {
    retainedUrl = subscriber ? null : url;
    subscriber?.(url);
  }

  return {
    openUrl,
    subscribe(listener) {
      subscriber = listener;
      if (retainedUrl) openUrl(retainedUrl);
      return () => {
        subscriber = null;
      };
    },
  };
}
