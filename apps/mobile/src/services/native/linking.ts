import { Linking, Share } from 'react-native';
import type { DeepLinkSource, UrlLauncher } from '../types';

export const urlLauncher: UrlLauncher = {
  // iOS rejects instead of returning false for a scheme outside LSApplicationQueriesSchemes.
  canOpenUrl: url => Linking.canOpenURL(url).catch(() => false),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const deepLinkSource: DeepLinkSource = {
  onUrl(listener) {
    let isSubscribed = true;
    Linking.getInitialURL().then(url => {
      if (url && isSubscribed) {
        listener(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
