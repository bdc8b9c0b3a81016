import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { hasMapsApiKey } from './buildConfig';
import { createNativeServices } from './createNativeServices';
import { GoogleMapView } from './GoogleMapView';
import { SystemBlurView } from './SystemBlurView';

jest.mock('@mhpdev/react-native-speech', () => ({ onStart: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-voice/voice', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('./GoogleMapView', () => ({ GoogleMapView: jest.fn() }));
jest.mock('./buildConfig', () => ({
  getApiUrl: () => 'https://api.example.com',
  hasMapsApiKey: jest.fn(),
}));

it('provides the Google map when the build has a key', () => {
  jest.mocked(hasMapsApiKey).mockReturnValue(true);

  expect(createNativeServices().MapView).toBe(GoogleMapView);
});

it('provides no map when the build has no key', () => {
  jest.mocked(hasMapsApiKey).mockReturnValue(false);

  expect(createNativeServices().MapView).toBeNull();
});

it('reports the version of the native build', () => {
  expect(createNativeServices().appVersion).toBe('1.2.3');
});

it('plays a tap as a haptic impact', () => {
  createNativeServices().haptics.playTap();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactMedium');
});

it('reports a running screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);

  expect(await createNativeServices().screenReader.isEnabled()).toBe(true);
});

it("queues an announcement behind the screen reader's current speech", () => {
  createNativeServices().screenReader.announceText('3 results');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('3 results', {
    queue: true,
  });
});

it('provides the blur view on iOS only', () => {
  expect(createNativeServices().BlurView).toBe(Platform.OS === 'ios' ? SystemBlurView : null);
});

if (Platform.OS === 'ios') {
  it.each([
    ['light', 'thinMaterialLight'],
    ['dark', 'thinMaterialDark'],
  ] as const)('blurs the %s theme with %s', (colorScheme, expectedBlurType) => {
    render(<SystemBlurView colorScheme={colorScheme} style={null} />);

    expect(screen.root).toHaveProp('blurType', expectedBlurType);
  });
}
