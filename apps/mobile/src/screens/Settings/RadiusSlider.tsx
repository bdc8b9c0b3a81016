import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { AppText } from '../../components/base/AppText';
import { useSettings, useStores } from '../../hooks/useStores';
import { formatRadius, formatSpokenDistance } from '../../search/formatting';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '../../search/radius';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';
import { SettingRow } from './Section';

const LABEL = 'Search radius';

export function RadiusSlider() {
  const { colors } = useTheme();
  const { updateSettings } = useStores().settings;
  const savedRadiusKm = useSettings(settings => settings.radiusKm);
  const [displayedRadiusKm, setDisplayedRadiusKm] = useState(savedRadiusKm);

  function saveRadius(value: number): void {
    const radiusKm = clamp(Math.round(value), MIN_RADIUS_KM, MAX_RADIUS_KM);
    setDisplayedRadiusKm(radiusKm);
    updateSettings({ radiusKm });
  }

  function stepRadius({ nativeEvent }: AccessibilityActionEvent): void {
    saveRadius(savedRadiusKm + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  // The row is the accessible element, because the native slider reads its value as a percentage.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={LABEL}
      aria-valuetext={formatSpokenDistance(savedRadiusKm * 1000, 'km')}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={stepRadius}
    >
      <SettingRow label={LABEL}>
        <View style={styles.values}>
          <AppText variant="calloutStrong">{formatRadius(displayedRadiusKm, 'km')}</AppText>
          <AppText variant="callout" color="secondaryLabel">
            {formatRadius(displayedRadiusKm, 'mi')}
          </AppText>
        </View>
      </SettingRow>
      <View aria-hidden style={styles.track}>
        <Slider
          testID="radius-slider"
          minimumValue={MIN_RADIUS_KM}
          maximumValue={MAX_RADIUS_KM}
          step={1}
          tapToSeek
          value={savedRadiusKm}
          onValueChange={setDisplayedRadiusKm}
          onSlidingComplete={saveRadius}
          minimumTrackTintColor={colors.accentFill}
          maximumTrackTintColor={colors.disabled}
          thumbTintColor={colors.accentFill}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', gap: SPACING.sm },
  track: { marginHorizontal: SPACING.lg, marginTop: -SPACING.md },
  slider: { height: MIN_TOUCH_SIZE },
});
