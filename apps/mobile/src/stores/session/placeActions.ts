import { MAPS_APP_NAMES } from '../../search/labels';
import {
  buildPhoneUrl,
  buildShareText,
  launchDirections,
  tryOpenUrl,
} from '../../search/placeLinks';
import type { MapsApp } from '../../search/types';
import type { Place } from '../../services/apiTypes';
import type { SessionDependencies } from './turns';

export async function openDirections(
  { services, settings, showMessage }: SessionDependencies,
  place: Place,
  app: MapsApp = settings.getState().preferredMapsApp,
): Promise<void> {
  const target = await launchDirections(services.urlLauncher, place, app);
  if (target === null) {
    showMessage('Couldn’t open a maps app.');
  } else if (target !== app) {
    const targetName = target === 'browser' ? 'your browser' : MAPS_APP_NAMES[target];
    showMessage(`Couldn’t open ${MAPS_APP_NAMES[app]}. Using ${targetName} instead.`);
  }
}

export async function callPlace(
  { services, showMessage }: SessionDependencies,
  { phone }: Place,
): Promise<void> {
  if (phone !== null && !(await tryOpenUrl(services.urlLauncher, buildPhoneUrl(phone)))) {
    showMessage(`Couldn’t call ${phone}.`);
  }
}

export async function openWebsite(
  { services, showMessage }: SessionDependencies,
  { website }: Place,
): Promise<void> {
  if (website !== null && !(await tryOpenUrl(services.urlLauncher, website))) {
    showMessage('Couldn’t open the website.');
  }
}

export function sharePlace(
  { services, showMessage }: SessionDependencies,
  place: Place,
): Promise<void> {
  return services.urlLauncher
    .shareText(buildShareText(place))
    .catch(() => showMessage('Couldn’t share this place.'));
}
