import { AppText } from '../../components/base/AppText';
import {
  faLock,
  faMagnifyingGlass,
  faMap,
  faMicrophone,
  faPalette,
  faUtensils,
} from '../../components/base/icons';
import { ListRow } from '../../components/base/ListRow';
import { useServices } from '../../hooks/useServices';
import { Section, SettingRow } from './Section';

export function PrivacySection() {
  return (
    <Section title="Privacy">
      <ListRow
        icon={faLock}
        title="No account"
        subtitle="Your history and settings stay on this phone."
      />
      <ListRow
        icon={faMagnifyingGlass}
        title="Searches aren’t stored"
        subtitle="Your words and location go to our server to find places. It keeps neither."
      />
      <ListRow
        icon={faMicrophone}
        title="We never get your voice"
        subtitle="Your phone’s speech service turns it into words, and may do that online."
      />
      <ListRow
        icon={faMap}
        title="The map is from Google"
        subtitle="Google sees the area you view and collects its own usage data."
      />
    </Section>
  );
}

export function AboutSection() {
  const { appVersion } = useServices();
  return (
    <Section title="About">
      <ListRow
        icon={faUtensils}
        title="Restaurant data"
        subtitle="Each place names its source. Open data and time zone boundaries are ©&nbsp;OpenStreetMap contributors (ODbL)."
      />
      <ListRow
        icon={faPalette}
        title="Pictures and icons"
        subtitle="Noto Emoji by Google (Apache 2.0) and Font Awesome Free (CC BY 4.0)"
      />
      <SettingRow label="Version">
        <AppText variant="callout" color="secondaryLabel">
          {appVersion}
        </AppText>
      </SettingRow>
    </Section>
  );
}
