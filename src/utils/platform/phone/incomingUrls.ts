import { Linking, type EmitterSubscription } from 'react-native';
import type { Unsubscribe } from '../services';

type UrlListener = (url: string) => void;

export interface IncomingUrlSource {
  /** Reports each URL once. A new subscription replaces the previous one. */
  subscribeToUrls(listener: UrlListener): Unsubscribe;
}

// Module state, because Android can mount a new React root in a live runtime
// and the previous root's listener must not receive the same URL.
let activeSubscription: EmitterSubscription | null = null;

function removeActiveSubscription(): void {
  activeSubscription?.remove();
  activeSubscription = null;
}

export function createIncomingUrlSource(): IncomingUrlSource {
  const reportedUrls = new Set<string>();

  function subscribeToUrls(listener: UrlListener): Unsubscribe {
    function reportUrl(url: string): void {
      reportedUrls.add(url);
      listener(url);
    }

    removeActiveSubscription();
    const subscription = Linking.addEventListener('url', event =>
      reportUrl(event.url),
    );
    activeSubscription = subscription;

    Linking.getInitialURL().then(
      url => {
        // Every call returns the initial URL again, and a restored Android
        // activity also emits it as an event.
        const isUnreported = url && !reportedUrls.has(url);
        if (isUnreported && activeSubscription === subscription) {
          reportUrl(url);
        }
      },
      error => console.warn('Linking.getInitialURL failed', error),
    );

    return () => {
      if (activeSubscription === subscription) {
        removeActiveSubscription();
      }
    };
  }

  return { subscribeToUrls };
}
