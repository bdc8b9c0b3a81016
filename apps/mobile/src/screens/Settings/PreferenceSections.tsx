import { StyleSheet, Switch } from 'react-native';
import { Icon } from '../../components/base/Icon';
import { faCircleCheck } from '../../components/base/icons';
import { SegmentedControl, type Segment } from '../../components/base/SegmentedControl';
import { MapsAppRow } from '../../components/place/MapsAppRow';
import { useDeviceState, useSettings, useStores } from '../../hooks/useStores';
import type { Settings } from '../../stores/settingsStore';
import { useTheme } from '../../theme';
import { RadiusSlider } from './RadiusSlider';
import { Section, SettingRow } from './Section';

const UNIT_SEGMENTS: Segment<Settings['unit']>[] = [
  { value: 'auto', label: 'Auto', accessibilityLabel: 'Automatic unit' },
  { value: 'mi', label: 'mi', accessibilityLabel: 'Miles' },
  { value: 'km', label: 'km', accessibilityLabel: 'Kilometers' },
];

const THEME_SEGMENTS: Segment<Settings['theme']>[] = [
  { value: 'auto', label: 'Auto', accessibilityLabel: 'Automatic theme' },
  { value: 'light', label: 'Light', accessibilityLabel: 'Light theme' },
  { value: 'dark', label: 'Dark', accessibilityLabel: 'Dark theme' },
];

export function DirectionsSection() {
  const { updateSettings } = useStores().settings;
  const preferredApp = useSettings(settings => settings.preferredMapsApp);
  const mapsApps = useDeviceState(state => state.mapsApps);
  return (
    <Section title="Directions">
      {mapsApps.map(({ app, isInstalled }) => (
        <MapsAppRow
          key={app}
          app={app}
          isInstalled={isInstalled}
          role="radio"
          aria-checked={app === preferredApp}
          onPress={() => updateSettings({ preferredMapsApp: app })}
        >
          {app === preferredApp && <Icon icon={faCircleCheck} color="accent" size={25} />}
        </MapsAppRow>
      ))}
    </Section>
  );
}

export function SearchSection() {
  const { colors } = useTheme();
  const { updateSettings } = useStores().settings;
  const settings = useSettings(state => state);
  return (
    <Section title="Search">
      <SettingRow label="Distance unit">
        <SegmentedControl
          segments={UNIT_SEGMENTS}
          value={settings.unit}
          onChange={unit => updateSettings({ unit })}
        />
      </SettingRow>
      <RadiusSlider />
      <SettingRow label="Read results aloud">
        <Switch
          accessibilityLabel="Read results aloud"
          value={settings.isReadAloudEnabled}
          onValueChange={isReadAloudEnabled => updateSettings({ isReadAloudEnabled })}
          trackColor={{ false: colors.disabled, true: colors.successFill }}
          thumbColor={colors.onFill}
          style={styles.switch}
        />
      </SettingRow>
    </Section>
  );
}

export function AppearanceSection() {
  const { updateSettings } = useStores().settings;
  const selectedTheme = useSettings(settings => settings.theme);
  return (
    <Section title="Appearance">
      <SettingRow label="Theme">
        <SegmentedControl
          segments={THEME_SEGMENTS}
          value={selectedTheme}
          onChange={theme => updateSettings({ theme })}
        />
      </SettingRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  // On iOS the switch aligns itself to the top by default.
  switch: { alignSelf: 'center' },
});
