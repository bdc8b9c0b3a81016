import { useState } from 'react';
import { AppText } from '../../components/base/AppText';
import { BackButton } from '../../components/base/BackButton';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { TopBar } from '../../components/base/TopBar';
import { COMPACT_FONT_SCALE } from '../../theme';
import { AboutSection, PrivacySection } from './AboutSections';
import { ClearHistorySheet, HistorySection } from './HistorySection';
import { AppearanceSection, DirectionsSection, SearchSection } from './PreferenceSections';

export function SettingsScreen() {
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const title = (
    <AppText role="heading" variant="name" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      Settings
    </AppText>
  );
  return (
    <ScrollScreen
      topBar={<TopBar left={<BackButton />} center={title} />}
      modal={isConfirmingClear && <ClearHistorySheet onClose={() => setIsConfirmingClear(false)} />}
    >
      <DirectionsSection />
      <SearchSection />
      <HistorySection onClearPress={() => setIsConfirmingClear(true)} />
      <AppearanceSection />
      <PrivacySection />
      <AboutSection />
    </ScrollScreen>
  );
}
