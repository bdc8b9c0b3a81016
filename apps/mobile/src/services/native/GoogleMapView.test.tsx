import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapMarker, MapViewHandle, MapViewProps } from '../mapTypes';
import { GoogleMapView } from './GoogleMapView';
import { MAP_STYLES } from './mapStyles';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');

  function createComponentClass(methodNames: string[]) {
    class MockComponent extends Component<React.PropsWithChildren> {
      render() {
        return this.props.children;
      }
    }
    methodNames.forEach(name => Object.assign(MockComponent.prototype, { [name]: jest.fn() }));
    return MockComponent;
  }

  return {
    __esModule: true,
    default: createComponentClass(['animateCamera', 'fitToCoordinates', 'setCamera']),
    Marker: createComponentClass(['redraw']),
    PROVIDER_GOOGLE: 'google',
  };
});

const { animateCamera, fitToCoordinates, setCamera } = jest.mocked(MapView.prototype);

function buildMarker(id: string, lat: number, lng: number): MapMarker {
  return {
    id,
    coordinates: { lat, lng },
    anchor: { x: 0.5, y: 1 },
    content: <Text>{id}</Text>,
    accessibilityLabel: id,
  };
}

const USER_DOT = buildMarker('user', 42.35, -71.08);
const PIN = buildMarker('pin', 42.36, -71.09);
const INSETS = { top: 100, right: 0, bottom: 120, left: 0 };

function buildMap(props: Partial<MapViewProps> = {}) {
  return (
    <GoogleMapView
      markers={[USER_DOT, PIN]}
      insets={{ ...INSETS }}
      colorScheme="light"
      isInteractive
      {...props}
    />
  );
}

const getMap = () => screen.UNSAFE_getByType(MapView);
const emitReady = () => fireEvent(getMap(), 'mapReady');
const emitLayout = () =>
  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });

function renderReadyMap(props?: Partial<MapViewProps>) {
  render(buildMap(props));
  emitLayout();
  emitReady();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(() => jest.useRealTimers());

describe('the camera', () => {
  it.each([
    ['layout', emitLayout, emitReady],
    ['ready', emitReady, emitLayout],
  ])('waits for both events when the %s event is first', (_, emitFirstEvent, emitSecondEvent) => {
    render(buildMap());
    emitFirstEvent();
    expect(fitToCoordinates).not.toHaveBeenCalled();

    emitSecondEvent();

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('fits every marker', () => {
    renderReadyMap();

    expect(fitToCoordinates.mock.lastCall?.[0]).toEqual([
      { latitude: 42.35, longitude: -71.08 },
      { latitude: 42.36, longitude: -71.09 },
    ]);
  });

  it('shows a single marker at street level', () => {
    renderReadyMap({ markers: [PIN] });

    expect(setCamera.mock.lastCall?.[0]).toMatchObject({
      center: { latitude: 42.36, longitude: -71.09 },
      zoom: 15,
    });
  });

  it('does not move without markers', () => {
    renderReadyMap({ markers: [] });

    expect(fitToCoordinates).not.toHaveBeenCalled();
    expect(setCamera).not.toHaveBeenCalled();
  });

  it('does not fit bounds when the insets cover the map', () => {
    renderReadyMap({ insets: { ...INSETS, bottom: 700 } });

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  it.each([
    ['markers', { markers: [USER_DOT, buildMarker('other', 42.37, -71.1)] }],
    ['insets', { insets: { ...INSETS, bottom: 300 } }],
  ])('animates to a new fit when the %s change', (_, changedProps) => {
    renderReadyMap();

    screen.rerender(buildMap(changedProps));

    expect(fitToCoordinates.mock.calls.map(call => call[1]?.animated)).toEqual([false, true]);
  });

  it('does not animate under Reduce Motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    renderReadyMap();

    screen.rerender(buildMap({ insets: { ...INSETS, bottom: 300 } }));

    expect(fitToCoordinates.mock.calls.map(call => call[1]?.animated)).toEqual([false, false]);
  });

  it('stays in position when equal markers and insets render again', () => {
    renderReadyMap();

    screen.rerender(buildMap());

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('recenters on fitMarkers', () => {
    const ref = createRef<MapViewHandle>();
    renderReadyMap({ ref, markers: [USER_DOT] });

    ref.current?.fitMarkers();

    expect(animateCamera).toHaveBeenCalledTimes(1);
  });
});

describe('the map', () => {
  it("keeps Google's logo clear of the insets", () => {
    renderReadyMap();

    expect(getMap().props.mapPadding).toEqual(INSETS);
  });

  it('changes its style with the color scheme', () => {
    renderReadyMap();

    screen.rerender(buildMap({ colorScheme: 'dark' }));

    expect(getMap().props.customMapStyle).toBe(MAP_STYLES.dark);
  });

  it.each([
    ['mapLoaded', 'onTilesLoaded'],
    ['press', 'onBackgroundPress'],
  ])('forwards the %s event to %s', (eventName, propName) => {
    const handler = jest.fn();
    renderReadyMap({ [propName]: handler });

    fireEvent(getMap(), eventName);

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('a marker', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with isInteractive %s reports %d presses', (isInteractive, expectedPressCount) => {
    const onPress = jest.fn();
    renderReadyMap({ markers: [{ ...PIN, onPress }], isInteractive });

    fireEvent.press(screen.getByText('pin'));

    expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
  });

  it('redraws its bitmap after a change of content, on Android only', () => {
    const redraw = jest.mocked(Marker.prototype.redraw);
    renderReadyMap({ markers: [PIN] });
    jest.runAllTimers();
    redraw.mockClear();

    screen.rerender(buildMap({ markers: [{ ...PIN, content: <Text>selected</Text> }] }));
    jest.runAllTimers();

    expect(redraw.mock.calls.length > 0).toBe(Platform.OS === 'android');
  });
});
