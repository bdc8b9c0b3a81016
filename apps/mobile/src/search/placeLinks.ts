import { Platform } from 'react-native';
import type { Coordinates, Place } from '../services/apiTypes';
import type { UrlLauncher } from '../services/types';
import { compactTexts } from './text';
import type { MapsApp } from './types';

type DirectionsTarget = MapsApp | 'browser';

/** Returns the maps apps of the platform, with its default first. */
export function getMapsApps(): [MapsApp, ...MapsApp[]] {
  return Platform.OS === 'android' ? ['google'] : ['apple', 'google'];
}

export async function isMapsAppInstalled(urlLauncher: UrlLauncher, app: MapsApp): Promise<boolean> {
  const googleUrl = Platform.OS === 'android' ? 'google.navigation:q=0,0' : 'comgooglemaps://';
  return app === 'apple' || urlLauncher.canOpenUrl(googleUrl).catch(() => false);
}

/**
 * Opens directions in `preferredApp`, else in the other maps app, else in the browser.
 * Returns the target that opened, or null when none did.
 */
export async function launchDirections(
  urlLauncher: UrlLauncher,
  destination: Coordinates,
  preferredApp: MapsApp,
): Promise<DirectionsTarget | null> {
  const otherApps = getMapsApps().filter(app => app !== preferredApp);
  for (const target of [preferredApp, ...otherApps, 'browser'] as const) {
    const isInstalled = target === 'browser' || (await isMapsAppInstalled(urlLauncher, target));
    if (isInstalled && (await tryOpenUrl(urlLauncher, buildDirectionsUrl(target, destination)))) {
      return target;
    }
  }
  return null;
}

export function tryOpenUrl(urlLauncher: UrlLauncher, url: string): Promise<boolean> {
  return urlLauncher.openUrl(url).then(
    () => true,
    () => false,
  );
}

/** Uses the first number in `phone`, without its extension or its optional trunk prefix "(0)". */
export function buildPhoneUrl(phone: string): string {
  const [number = ''] = phone.split(/[;,]|ext|x/i);
  return `tel:${number.replace(/\(0\)|[^\d+]/g, '')}`;
}

export function buildShareText({ name, address, lat, lng }: Place): string {
  const mapUrl = `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
  return compactTexts([name, address, mapUrl]).join('\n');
}

/** The URL has no name in it, because a maps app may resolve a name to another branch. */
function buildDirectionsUrl(target: DirectionsTarget, { lat, lng }: Coordinates): string {
  if (target === 'apple') {
    return `maps://?daddr=${lat},${lng}`;
  }
  if (target === 'google' && Platform.OS === 'android') {
    return `google.navigation:q=${lat},${lng}`;
  }
  // On iOS, this link opens the Google Maps app and, unlike its scheme, can request navigation.
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&dir_action=navigate`;
}
