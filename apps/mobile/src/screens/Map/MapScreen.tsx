import { useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Sheet } from '../../components/base/Sheet';
import { createMarkers } from '../../components/map/markers';
import { ResultSummary } from '../../components/place/ResultSummary';
import { useDockInset, VoiceDock } from '../../components/voice/VoiceDock';
import { useDisplayedSession } from '../../hooks/useDisplayedSession';
import { useOrigin } from '../../hooks/useOrigin';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { RankedResult } from '../../search/types';
import type { MapViewHandle } from '../../services/mapTypes';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { MapStatus } from './MapStatus';
import { MapUnavailable } from './MapUnavailable';
import { useTileStatus } from './useTileStatus';

/** With less of the map above an open sheet, the controls would leave no room for the pins. */
const MIN_HEIGHT_WITH_CONTROLS = 260;

export function MapScreen() {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { MapView } = useServices();
  const { refreshPosition } = useStores().location;
  const session = useDisplayedSession();
  const origin = useOrigin();
  const mapRef = useRef<MapViewHandle>(null);
  const { haveTilesFailed, handleTilesLoaded } = useTileStatus();

  const [pressedResult, setPressedResult] = useState<RankedResult | null>(null);
  const results = session.status === 'results' ? session.results : [];
  const selectedResult = results.find(result => result === pressedResult) ?? null;
  const markers = createMarkers({ origin, results, selectedResult, onSelect: setPressedResult });
  const closeSheet = () => setPressedResult(null);

  const hasStatus = session.status === 'empty' || session.status === 'error';
  const dockInset = useDockInset();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [statusHeight, setStatusHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(dockInset);
  const footerHeight = selectedResult ? sheetHeight : dockInset;
  const visibleHeight = useSafeAreaFrame().height - headerHeight - footerHeight;
  const hasControls = !hasStatus && (!selectedResult || visibleHeight >= MIN_HEIGHT_WITH_CONTROLS);
  const controlsHeight = hasControls ? MIN_TOUCH_SIZE : 0;
  const bottomInset = footerHeight + (hasStatus ? statusHeight : controlsHeight);

  useEffect(() => {
    refreshPosition();
  }, [refreshPosition]);

  return (
    <View style={styles.screen}>
      {MapView && (
        <MapView
          ref={mapRef}
          markers={markers}
          insets={{ top: headerHeight, right: 0, bottom: bottomInset, left: 0 }}
          colorScheme={colorScheme}
          isInteractive
          onBackgroundPress={closeSheet}
          onTilesLoaded={handleTilesLoaded}
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.sm}
        style={[styles.overlay, { marginBottom: footerHeight }]}
      >
        <MapHeader
          session={session}
          haveTilesFailed={MapView !== null && haveTilesFailed}
          onHeightChange={setHeaderHeight}
        />
        <View style={styles.mapArea}>
          {!MapView && <MapUnavailable hasResults={results.length > 0} />}
          {MapView && origin && hasControls && (
            <MapControls
              results={results}
              selectedResult={selectedResult}
              onSelect={setPressedResult}
              onRecenterPress={() => mapRef.current?.fitMarkers()}
            />
          )}
        </View>
        {hasStatus && <MapStatus outcome={session} onHeightChange={setStatusHeight} />}
      </KeyboardAvoidingView>
      {selectedResult && (
        <Sheet onClose={closeSheet} onHeightChange={setSheetHeight}>
          <View style={[styles.sheetContent, { paddingBottom: dockInset - SPACING.sm }]}>
            <ResultSummary result={selectedResult} isPrimary />
          </View>
        </Sheet>
      )}
      <VoiceDock />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  overlay: { pointerEvents: 'box-none', flex: 1 },
  mapArea: { pointerEvents: 'box-none', flex: 1, justifyContent: 'flex-end' },
  sheetContent: { paddingHorizontal: SPACING.xs },
}));
