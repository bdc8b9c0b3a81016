import { version } from '../package.json';
import { createApiClient } from '../src/services/apiClient';
import type { Services } from '../src/services/types';
import { PreviewMap } from './map/PreviewMap';
import * as device from './standIns/device';
import { PreviewBlur } from './standIns/PreviewBlur';
import { speechSynthesizer, transcriber } from './standIns/speech';

const hasMapsKey = !new URLSearchParams(window.location.search).has('noMapsKey');

/** The real API client, with a stand-in for every device service. */
export const previewServices: Services = {
  ...device,
  api: createApiClient(`http://${window.location.hostname}:${import.meta.env.API_PORT}`),
  transcriber,
  speechSynthesizer,
  screenReader: { isEnabled: async () => false, announceText: () => {} },
  haptics: { playTap: () => {} },
  locale: { getCountryCode: () => 'US', uses24HourClock: () => false },
  appVersion: version,
  MapView: hasMapsKey ? PreviewMap : null,
  BlurView: PreviewBlur,
};
