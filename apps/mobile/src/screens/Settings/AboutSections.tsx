import { AppText } from '../../components/base/AppText';
import {
  faBookOpen,
  faLock,
  faMagnifyingGlass,
  faMap,
  faMicrophone,
} from '../../components/base/icons';
import { ListRow } from '../../components/base/ListRow';
import { useServices } from '../../hooks/useServices';
import { Section, SettingRow } from './Section';

const CREDITS = [
  'Restaurant data: credited on each place',
  'Illustrations: Noto Emoji by Google, Apache 2.0',
  'Icons: Font Awesome Free, CC BY 4.0',
].join('\n');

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
      <ListRow icon={faBookOpen} title="Credits" subtitle={CREDITS} />
      <SettingRow label="Version">
        <AppText variant="callout" color="secondaryLabel">
          {appVersion}
        </AppText>
      </SettingRow>
    </Section>
  );
}
