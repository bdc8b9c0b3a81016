import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { UNDETERMINED_PERMISSIONS, type FakeServiceOptions } from '../../../test/fakeServices';
import { advanceApp, pressControl, renderApp, restartApp } from '../../../test/renderApp';

function renderFirstLaunch(permissions?: FakeServiceOptions['permissions']) {
  return renderApp({
    settings: { onboardingDone: false },
    permissions: { ...UNDETERMINED_PERMISSIONS, ...permissions },
  });
}

test('lists speech recognition only on iOS', async () => {
  await renderFirstLaunch();

  expect(screen.queryAllByText('Speech recognition')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('Continue requests each permission in turn', async () => {
  const { permissions } = await renderFirstLaunch();

  await pressControl('Continue');

  expect(permissions.requestPermission.mock.calls.flat()).toEqual([
    'microphone',
    'speechRecognition',
    'location',
  ]);
});

test('the next launch opens Home', async () => {
  const services = await renderFirstLaunch();
  await pressControl('Continue');

  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Ask' })).toBeSelected();
});

test('a denied permission offers the system settings', async () => {
  const { urlLauncher } = await renderFirstLaunch({ location: 'denied' });
  await pressControl('Continue');

  await pressControl('Open Settings');

  expect(urlLauncher.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('after a denial, only a second Continue leads to Home', async () => {
  await renderFirstLaunch({ microphone: 'denied' });
  await pressControl('Continue');
  expect(screen.queryByRole('tab', { name: 'Ask' })).not.toBeOnTheScreen();

  await pressControl('Continue');

  expect(screen.getByRole('tab', { name: 'Ask' })).toBeSelected();
});

test('a permission granted in the system settings shows on return to the app', async () => {
  const { permissions, lifecycle } = await renderFirstLaunch({ location: 'denied' });

  act(() => lifecycle.setActive(false));
  permissions.statuses.location = 'granted';
  act(() => lifecycle.setActive(true));
  await advanceApp();

  expect(screen.getByLabelText('Location allowed')).toBeOnTheScreen();
});
