import * as Linking from 'expo-linking';

import type { Links } from '../links';

export function createDeviceLinks(): Links {
  return {
    subscribe(listener) {
      // expo-linking stores every URL before the `url` event is emitted. Reading only the stored value delivers
      // a URL once even if it arrives while the app is subscribing.
      function deliverStoredUrl(): void {
        const url = Linking.getLinkingURL();
        if (!url) return;
        Linking.clearInitialURL();
        listener(url);
      }

      const subscription = Linking.addEventListener('url', deliverStoredUrl);
      deliverStoredUrl();
      return () => subscription.remove();
    },
  };
}
