import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { useSettings, useStores } from '../../hooks/useStores';
import { formatRadius, formatSpokenDistance } from '../../search/formatting';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '../../search/radius';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';
import { SettingRow } from './Section';

export function RadiusSlider() {
  const { colors } = useTheme();
  const { updateSettings } = useStores().settings;
  const radiusKm = useSettings(settings => settings.radiusKm);
  // The slider is uncontrolled: a new `value` during a drag would move the thumb.
  const [initialRadiusKm] = useState(radiusKm);
  return (
    <View>
      <SettingRow label="Search radius">
        <AppText variant="calloutStrong">
          {formatRadius(radiusKm, 'km')}
          <AppText variant="callout" color="secondaryLabel">
            {'  '}
            {formatRadius(radiusKm, 'mi')}
          </AppText>
        </AppText>
      </SettingRow>
      <Slider
        accessibilityLabel="Search radius"
        accessibilityValue={{ text: formatSpokenDistance(radiusKm * 1000, 'km') }}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        step={1}
        tapToSeek
        value={initialRadiusKm}
        // A screen reader changes the value without ending a drag, so every step is saved.
        onValueChange={value => updateSettings({ radiusKm: Math.round(value) })}
        minimumTrackTintColor={colors.accentFill}
        maximumTrackTintColor={colors.disabled}
        thumbTintColor={colors.accentFill}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginHorizontal: SPACING.lg, marginTop: -SPACING.md },
});
