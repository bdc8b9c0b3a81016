import * as v from 'valibot';
import { getMapsApps } from '../search/placeLinks';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, MIN_RADIUS_KM } from '../search/radius';
import { coordinatesSchema, createRangeSchema } from '../services/apiSchemas';
import type { KeyValueStorage } from '../services/types';
import { createPersistedStore } from './persistedStore';
import type { ReadonlyStore } from './store';

export const SETTINGS_KEY = 'settings';

/** An invalid or missing value falls back to its default, and the others are kept. */
function createSettingsSchema() {
  const mapsApps = getMapsApps();
  const locationSchema = v.object({ ...coordinatesSchema.entries, name: v.string() });
  return v.object({
    preferredMapsApp: v.fallback(v.picklist(mapsApps), mapsApps[0]),
    unit: v.fallback(v.picklist(['auto', 'mi', 'km']), 'auto'),
    radiusKm: v.fallback(createRangeSchema(MIN_RADIUS_KM, MAX_RADIUS_KM), DEFAULT_RADIUS_KM),
    onboardingDone: v.fallback(v.boolean(), false),
    isReadAloudEnabled: v.fallback(v.boolean(), true),
    theme: v.fallback(v.picklist(['auto', 'light', 'dark']), 'auto'),
    typedLocation: v.fallback(v.nullable(locationSchema), null),
  });
}

export type Settings = v.InferOutput<ReturnType<typeof createSettingsSchema>>;

export interface SettingsStore extends ReadonlyStore<Settings> {
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore(
  storage: KeyValueStorage,
  showMessage: (message: string) => void,
): SettingsStore {
  const schema = createSettingsSchema();
  const { store, loadState, updateState } = createPersistedStore<Settings>({
    storage,
    key: SETTINGS_KEY,
    version: 1,
    schema,
    defaultState: v.getFallbacks(schema),
    onSaveFailure: () =>
      showMessage('Couldn’t save your settings. They last until Saybite closes.'),
  });
  return {
    ...store,
    loadSettings: loadState,
    updateSettings: changes => updateState(settings => ({ ...settings, ...changes })),
  };
}
