import { useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { IconButton } from '../../components/base/IconButton';
import { faLocationCrosshairs } from '../../components/base/icons';
import { Sheet } from '../../components/base/Sheet';
import { createMarkers } from '../../components/map/markers';
import { ResultSummary } from '../../components/place/ResultSummary';
import { SearchStatus } from '../../components/search/SearchStatus';
import { useDockInset, VoiceDock } from '../../components/voice/VoiceDock';
import { useDisplayedSession } from '../../hooks/useDisplayedSession';
import { useOrigin } from '../../hooks/useOrigin';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { RankedResult } from '../../search/types';
import type { MapViewHandle } from '../../services/mapTypes';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../theme';
import { MapHeader } from './MapHeader';
import { MapUnavailable } from './MapUnavailable';
import { useTileStatus } from './useTileStatus';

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
  const closeSheet = () => setPressedResult(null);

  const dockInset = useDockInset();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [statusHeight, setStatusHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(dockInset);
  const footerHeight = selectedResult ? sheetHeight : dockInset;

  useEffect(() => {
    refreshPosition();
  }, [refreshPosition]);

  return (
    <View style={styles.screen}>
      {MapView && (
        <MapView
          ref={mapRef}
          markers={createMarkers({
            origin,
            results,
            selectedResult,
            onResultPress: setPressedResult,
          })}
          insets={{ top: headerHeight, right: 0, bottom: footerHeight + statusHeight, left: 0 }}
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
          {MapView && origin && (
            <IconButton
              accessibilityLabel="Recenter map"
              icon={faLocationCrosshairs}
              color="accent"
              onPress={() => mapRef.current?.fitMarkers()}
              style={styles.recenterButton}
            />
          )}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={event => setStatusHeight(event.nativeEvent.layout.height)}
          style={styles.status}
        >
          {(session.status === 'empty' || session.status === 'error') && (
            <SearchStatus outcome={session} layout="compact" />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
      {selectedResult && (
        <Sheet onClose={closeSheet} onHeightChange={setSheetHeight}>
          <View style={[styles.sheetContent, { paddingBottom: dockInset - SPACING.sm }]}>
            <ResultSummary result={selectedResult} isPrimary />
          </View>
        </Sheet>
      )}
      <VoiceDock hint="“Coffee with a drive-thru”" />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  overlay: { pointerEvents: 'box-none', flex: 1 },
  mapArea: { pointerEvents: 'box-none', flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  recenterButton: { alignSelf: 'flex-end', margin: SPACING.lg },
  status: {
    flexGrow: 0,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: shadows.floating,
  },
  sheetContent: { paddingHorizontal: SPACING.xs },
}));
