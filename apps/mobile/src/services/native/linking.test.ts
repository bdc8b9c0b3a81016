import { DeviceEventEmitter, Linking, Share } from 'react-native';
import { deepLinkSource, urlLauncher } from './linking';

const LISTEN_URL = 'saybite://listen';
const linking = jest.mocked(Linking);

describe('urlLauncher', () => {
  it.each([true, false])('reports that a URL can be opened: %s', async canOpen => {
    linking.canOpenURL.mockResolvedValue(canOpen);

    expect(await urlLauncher.canOpenUrl('comgooglemaps://')).toBe(canOpen);
  });

  it('treats a scheme that iOS refuses to query as unavailable', async () => {
    linking.canOpenURL.mockRejectedValue(new Error('Add waze to LSApplicationQueriesSchemes'));

    expect(await urlLauncher.canOpenUrl('waze://')).toBe(false);
  });

  it('rejects when no app opens the URL', async () => {
    linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

    await expect(urlLauncher.openUrl('google.navigation:q=1,2')).rejects.toThrow('No Activity');
  });

  it("opens the app's page in the system settings", async () => {
    await urlLauncher.openSystemSettings();

    expect(linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('passes text to the share sheet as a message, which both platforms accept', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await urlLauncher.shareText('Ramen Ten, 12 Oak St');

    expect(share).toHaveBeenCalledWith({ message: 'Ramen Ten, 12 Oak St' });
  });
});

describe('deepLinkSource', () => {
  const listener = jest.fn();

  function subscribeAfterLaunch(launchUrl: string | null) {
    linking.getInitialURL.mockResolvedValue(launchUrl);
    return deepLinkSource.onUrl(listener);
  }

  const flushPromises = () => new Promise<void>(resolve => setImmediate(resolve));

  beforeEach(() => {
    listener.mockClear();
    DeviceEventEmitter.removeAllListeners('url');
    linking.addEventListener.mockImplementation((eventName, handler) =>
      DeviceEventEmitter.addListener(eventName, handler),
    );
  });

  it('reports the URL of a cold start', async () => {
    subscribeAfterLaunch(LISTEN_URL);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[LISTEN_URL]]);
  });

  it('reports a URL that arrives while the app runs', async () => {
    subscribeAfterLaunch(null);
    await flushPromises();

    DeviceEventEmitter.emit('url', { url: LISTEN_URL });

    expect(listener.mock.calls).toEqual([[LISTEN_URL]]);
  });

  it('reports no URL after unsubscribe', async () => {
    const unsubscribe = subscribeAfterLaunch(LISTEN_URL);

    unsubscribe();
    DeviceEventEmitter.emit('url', { url: LISTEN_URL });
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
