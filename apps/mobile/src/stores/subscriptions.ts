import { OFFLINE_MESSAGE } from '../search/messages';
import type { Unsubscribe } from '../services/types';
import type { SessionStore } from './session/sessionStore';
import type { SessionDependencies } from './session/turns';

const LISTEN_URL = /^saybite:\/\/listen\/?(?:[?#].*)?$/i;

interface Subscribers extends SessionDependencies {
  session: SessionStore;
}

/** Connects the stores to the device and to each other. Deep links wait for `loading`. */
export function subscribeToEvents(subscribers: Subscribers, loading: Promise<void>): Unsubscribe {
  const subscriptions = [
    subscribeToNetwork(subscribers),
    subscribeToLifecycle(subscribers),
    subscribeToDeepLinks(subscribers, loading),
    subscribeToLocationPermission(subscribers),
    subscribeToTypedLocation(subscribers),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

function subscribeToNetwork({ services, device, audio }: Subscribers): Unsubscribe {
  return services.network.onChange(isOnline => {
    if (isOnline !== device.getState().isOnline) {
      device.setOnline(isOnline);
      audio.announceText(isOnline ? 'You’re back online.' : OFFLINE_MESSAGE);
    }
  });
}

function subscribeToLifecycle({ services, device, session }: Subscribers): Unsubscribe {
  return services.lifecycle.onChange(isActive => {
    if (isActive) {
      device.refreshDevice();
    } else {
      session.releaseAudio();
    }
  });
}

function subscribeToDeepLinks(
  { services, settings, presenter, session }: Subscribers,
  loading: Promise<void>,
): Unsubscribe {
  let isSubscribed = true;
  const unsubscribe = services.deepLinks.onUrl(async url => {
    await loading;
    if (isSubscribed && LISTEN_URL.test(url) && settings.getState().onboardingDone) {
      presenter.showVoiceInput();
      session.startListening();
    }
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

/** A typed location outlasts a restart only while the location permission is missing. */
function subscribeToLocationPermission({
  device,
  settings,
  location,
  session,
}: Subscribers): Unsubscribe {
  return device.subscribe(({ permissions }, previous) => {
    if (permissions.location !== 'granted' || previous.permissions.location === 'granted') {
      return;
    }
    if (settings.getState().typedLocation !== null || location.getState().query !== '') {
      location.selectDevicePosition();
    }
    retryUnsuccessfulSearch(session);
  });
}

function subscribeToTypedLocation({ settings, session }: Subscribers): Unsubscribe {
  return settings.subscribe(({ typedLocation }, previous) => {
    if (typedLocation !== previous.typedLocation) {
      retryUnsuccessfulSearch(session);
    }
  });
}

/** A search that failed or found nothing may succeed from a new origin. */
function retryUnsuccessfulSearch(store: SessionStore): void {
  const { session } = store.getState();
  if (session.status === 'empty' || (session.status === 'error' && session.request !== null)) {
    store.retrySearch();
  }
}
