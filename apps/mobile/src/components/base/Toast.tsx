import { View } from 'react-native';
import FlashMessage, { showMessage, type MessageComponentProps } from 'react-native-flash-message';
import { createStylesHook, RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { faCircleInfo } from './icons';
import { useTopBarHeight } from './TopBar';

const TOAST_DURATION_MS = 4000;

export function showToast(message: string): void {
  showMessage({ message });
}

/** Displays the messages of `showToast`. Render it once, above the screens. */
export function ToastHost() {
  const topBarHeight = useTopBarHeight();
  return (
    <FlashMessage
      position={{ top: topBarHeight, right: SPACING.lg, left: SPACING.lg }}
      duration={TOAST_DURATION_MS}
      MessageComponent={Toast}
    />
  );
}

function Toast({ message }: MessageComponentProps) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon icon={faCircleInfo} color="inverseLabel" size={20} />
      <AppText variant="bodyStrong" color="inverseLabel" style={styles.message}>
        {message.message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  toast: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 62,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.label,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
