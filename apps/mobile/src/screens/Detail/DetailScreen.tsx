import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { BackButton } from '../../components/base/BackButton';
import { Badge } from '../../components/base/Badge';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { faArrowUpFromBracket, faLocationArrow } from '../../components/base/icons';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { TopBar } from '../../components/base/TopBar';
import { MatchReason } from '../../components/place/MatchReason';
import { useDockInset, VoiceDock } from '../../components/voice/VoiceDock';
import { useDeviceState, useStores } from '../../hooks/useStores';
import type { RootStackParamList } from '../../navigation/types';
import { getPlaceTags } from '../../search/labels';
import { SPACING } from '../../theme';
import { DetailHeader } from './DetailHeader';
import { DirectionsSheet } from './DirectionsSheet';
import { PlaceInfo } from './PlaceInfo';
import { PlaceStats } from './PlaceStats';
import { useIsDockVisible } from './useIsDockVisible';

export function DetailScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Detail'>) {
  const { result } = route.params;
  const { place } = result;
  const { openDirections, sharePlace } = useStores().session;
  const hasMapsAppChoice = useDeviceState(state => state.mapsApps.length > 1);
  const isDockVisible = useIsDockVisible();
  const dockInset = useDockInset();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const shareButton = (
    <IconButton
      accessibilityLabel="Share"
      icon={faArrowUpFromBracket}
      onPress={() => sharePlace(place)}
    />
  );
  const directionsButtons = (
    <>
      <Button label="Directions" icon={faLocationArrow} onPress={() => openDirections(place)} />
      {hasMapsAppChoice && (
        <Button
          label="Directions with…"
          variant="plain"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
    </>
  );

  return (
    <>
      <ScrollScreen
        topBar={<TopBar left={<BackButton />} right={shareButton} />}
        footer={!isDockVisible && directionsButtons}
        modal={
          isSheetOpen && <DirectionsSheet place={place} onClose={() => setIsSheetOpen(false)} />
        }
        contentStyle={[styles.content, isDockVisible && { paddingBottom: dockInset }]}
      >
        <DetailHeader result={result} />
        <View style={styles.summary}>
          <AppText role="heading" variant="title">
            {place.name}
          </AppText>
          <MatchReason result={result} />
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.tagScroller}
          contentContainerStyle={styles.tags}
        >
          {getPlaceTags(place).map(tag => (
            <Badge key={tag} label={tag} />
          ))}
        </ScrollView>
        <PlaceStats result={result} />
        <PlaceInfo place={place} />
        <AppText variant="caption" color="secondaryLabel" isCentered>
          {place.attribution}
        </AppText>
      </ScrollScreen>
      {isDockVisible && <VoiceDock />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  summary: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  tagScroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  tags: { gap: SPACING.xs + 2, paddingHorizontal: SPACING.xl },
});
