import { Platform } from 'react-native';
import { createFakeStorage, serializeState } from '../../test/fakeServices';
import { advanceTime, installFakeClock } from '../../test/time';
import { createSettingsStore, SETTINGS_KEY, type Settings } from './settingsStore';

async function loadSettings(storage = createFakeStorage()) {
  const showMessage = jest.fn();
  const store = createSettingsStore(storage, showMessage);
  await store.loadSettings();
  async function saveSettings(changes: Partial<Settings>) {
    store.updateSettings(changes);
    await advanceTime();
  }
  return { getState: store.getState, saveSettings, showMessage, storage };
}

const createStorageWith = (text: string) => createFakeStorage({ [SETTINGS_KEY]: text });

beforeEach(installFakeClock);
afterEach(() => jest.restoreAllMocks());

test('a fresh installation has the defaults', async () => {
  expect((await loadSettings()).getState()).toEqual({
    preferredMapsApp: 'apple',
    unit: 'auto',
    radiusKm: 5,
    onboardingDone: false,
    isReadAloudEnabled: true,
    theme: 'auto',
    typedLocation: null,
  });
});

test('Android defaults to Google Maps', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect((await loadSettings()).getState().preferredMapsApp).toBe('google');
});

test('a change survives a restart', async () => {
  const { saveSettings, storage } = await loadSettings();
  await saveSettings({ radiusKm: 12 });
  expect((await loadSettings(storage)).getState().radiusKm).toBe(12);
});

test('an invalid value costs only that value', async () => {
  const storage = createStorageWith(serializeState({ radiusKm: 900, unit: 'km' }));
  expect((await loadSettings(storage)).getState()).toMatchObject({ radiusKm: 5, unit: 'km' });
});

describe('a failed save', () => {
  async function failSave() {
    const settings = await loadSettings();
    settings.storage.setItem.mockRejectedValue(new Error('disk full'));
    await settings.saveSettings({ unit: 'km' });
    return settings;
  }

  test('is shown', async () => {
    const { showMessage } = await failSave();
    expect(showMessage).toHaveBeenCalledWith(
      expect.stringContaining('Couldn’t save your settings'),
    );
  });

  test('leaves the change in effect', async () => {
    expect((await failSave()).getState().unit).toBe('km');
  });
});

test('the next save includes a change that failed to save', async () => {
  const { saveSettings, storage } = await loadSettings();
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await saveSettings({ unit: 'km' });
  await saveSettings({ theme: 'dark' });

  expect((await loadSettings(storage)).getState()).toMatchObject({ unit: 'km', theme: 'dark' });
});

test('unreadable settings are not overwritten', async () => {
  const storage = createFakeStorage();
  storage.getItem.mockRejectedValue(new Error('database is locked'));

  await (await loadSettings(storage)).saveSettings({ unit: 'km' });

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a change is merged into settings that become readable', async () => {
  const storage = createStorageWith(serializeState({ radiusKm: 12 }));
  storage.getItem.mockRejectedValueOnce(new Error('database is locked'));

  await (await loadSettings(storage)).saveSettings({ unit: 'km' });

  expect((await loadSettings(storage)).getState()).toMatchObject({ radiusKm: 12, unit: 'km' });
});

test('settings of a newer version are used as far as they are known', async () => {
  const storage = createStorageWith(serializeState({ unit: 'km', language: 'fr' }, 2));
  expect((await loadSettings(storage)).getState().unit).toBe('km');
});

test('settings of a newer version are not overwritten', async () => {
  const { saveSettings, showMessage, storage } = await loadSettings(
    createStorageWith(serializeState({}, 2)),
  );

  await saveSettings({ unit: 'km' });

  expect(storage.setItem).not.toHaveBeenCalled();
  expect(showMessage).toHaveBeenCalledTimes(1);
});

test('damaged settings are backed up before they are replaced', async () => {
  const { saveSettings, storage } = await loadSettings(createStorageWith('{"version":1,"sta'));

  await saveSettings({ unit: 'km' });

  expect(storage.setItem.mock.calls).toEqual([
    ['settings.damaged', '{"version":1,"sta'],
    [SETTINGS_KEY, expect.stringContaining('"unit":"km"')],
  ]);
});
