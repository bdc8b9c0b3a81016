import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStylesHook, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** The choices. The sheet adds Cancel. */
  children: ReactNode;
}

/** A modal question. Pass it to the `modal` prop of `ScrollScreen`. */
export function ActionSheet({ title, message, onClose, children }: ActionSheetProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  useAnnouncement(title);
  return (
    <>
      <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <Sheet onClose={onClose}>
        <View style={[styles.content, { paddingBottom: bottomInset + SPACING.sm }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message && <AppText color="secondaryLabel">{message}</AppText>}
          </View>
          <View>{children}</View>
          <Button label="Cancel" variant="tinted" onPress={onClose} style={styles.cancelButton} />
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { gap: SPACING.md, paddingTop: SPACING.md },
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  cancelButton: { marginHorizontal: SPACING.lg },
}));
