import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { faLock } from '../../components/base/icons';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { PermissionNotice } from '../../components/search/PermissionNotice';
import { GlowBackground } from '../../components/voice/GlowBackground';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme';
import { Introduction } from './Introduction';
import { PermissionList } from './PermissionList';

export function OnboardingScreen() {
  const { device, settings } = useStores();
  const [requestStatus, setRequestStatus] = useState<'none' | 'pending' | 'answered'>('none');
  const finishOnboarding = () => settings.updateSettings({ onboardingDone: true });

  /** After a denial the screen stays, so that the user sees the notice before going on. */
  async function requestPermissions(): Promise<void> {
    setRequestStatus('pending');
    await device.requestPermissions();
    setRequestStatus('answered');
    if (!Object.values(device.getState().permissions).includes('denied')) {
      finishOnboarding();
    }
  }

  const footer = (
    <View style={styles.footer}>
      <PermissionNotice />
      <Button
        label="Continue"
        disabled={requestStatus === 'pending'}
        onPress={requestStatus === 'answered' ? finishOnboarding : requestPermissions}
      />
    </View>
  );

  return (
    <ScrollScreen
      background={<GlowBackground centerYRatio={0.26} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <Introduction />
      <PermissionList />
      <View style={styles.privacyNote}>
        <Icon icon={faLock} color="secondaryLabel" size={14} />
        <AppText variant="footnote" color="secondaryLabel" style={styles.privacyText}>
          No account. History stays on this phone.
        </AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    marginTop: SPACING.sm,
  },
  privacyText: { flexShrink: 1 },
  footer: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
