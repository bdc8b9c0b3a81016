import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { advanceApp, pressControl, renderApp } from '../../test/renderApp';

const getSelectedTab = () => screen.getByRole('tab', { selected: true });

test('Back leads to Home after any number of switches between List and Map', async () => {
  await renderApp();
  await pressControl('Search for ramen');
  await pressControl('Map', 'tab');
  await pressControl('List', 'tab');

  await pressControl('Back');

  expect(getSelectedTab()).toHaveAccessibleName('Ask');
});

test('returning to Home discards the results', async () => {
  await renderApp();
  await pressControl('Search for ramen');

  await pressControl('Back');

  await pressControl('Map', 'tab');
  expect(screen.queryByRole('button', { name: /^Pin 1/ })).not.toBeOnTheScreen();
});

test('returning from Settings keeps the results', async () => {
  await renderApp();
  await pressControl('Search for ramen');
  await pressControl('Settings');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Go to Ramen Ten' })).toBeOnTheScreen();
});

test.each(['Settings', /^1\. Ramen Ten/])('opening %s releases the microphone', async name => {
  const { transcriber } = await renderApp();
  await pressControl('Search for ramen');
  await pressControl('Search by voice');

  await pressControl(name);

  expect(transcriber.isAcquired()).toBe(false);
});

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    async function pressHardwareBack(): Promise<void> {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceApp();
    }

    test('cancels listening and stays on the screen', async () => {
      const { transcriber } = await renderApp();
      await pressControl('Search for ramen');
      await pressControl('Search by voice');

      await pressHardwareBack();

      expect(transcriber.isAcquired()).toBe(false);
      expect(getSelectedTab()).toHaveAccessibleName('List');
    });

    test('closes a sheet and stays on the screen', async () => {
      await renderApp();
      await pressControl('Search for ramen');
      await pressControl('Map', 'tab');
      await pressControl(/^Pin 1/);

      await pressHardwareBack();

      expect(screen.queryByRole('button', { name: 'Go to Ramen Ten' })).not.toBeOnTheScreen();
      expect(getSelectedTab()).toHaveAccessibleName('Map');
    });

    test('closes the text field on Home', async () => {
      await renderApp();
      await pressControl('Type a request');

      await pressHardwareBack();

      expect(screen.queryByLabelText('Your request')).not.toBeOnTheScreen();
    });
  });
}
