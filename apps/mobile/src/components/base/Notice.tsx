import { View } from 'react-native';
import { createStylesHook, RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { faTriangleExclamation } from './icons';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  tone: 'info' | 'warning';
  /** A short first sentence, shown in bold. */
  title?: string;
  message: string;
  action?: TextButtonProps;
}

export function Notice({ tone, title, message, action }: NoticeProps) {
  const styles = useStyles();
  const textColor = tone === 'warning' ? 'warning' : 'label';
  return (
    <View style={[styles.notice, styles[tone]]}>
      <View style={styles.content}>
        {tone === 'warning' && <Icon icon={faTriangleExclamation} color="warning" size={20} />}
        <AppText variant="footnote" color={textColor} style={styles.message}>
          {title && (
            <AppText variant="footnoteStrong" color={textColor}>
              {title}{' '}
            </AppText>
          )}
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.notice,
  },
  info: { backgroundColor: colors.accentTint },
  warning: { backgroundColor: colors.warningTint },
  // The action wraps to its own line when less than `flexBasis` is left for the message.
  content: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
}));
