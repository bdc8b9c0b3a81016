import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useBackButton } from '../../hooks/useBackButton';
import { createStylesHook, RADIUS, SPACING } from '../../theme';
import { useTopBarHeight } from './TopBar';

const HANDLE_HEIGHT = 16;

interface SheetProps {
  onClose: () => void;
  /** Receives the height that the open sheet needs, in points. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A sheet as tall as its content. It is open while mounted; a drag or Back requests `onClose`. */
export function Sheet({ onClose, onHeightChange, children }: SheetProps) {
  const topBarHeight = useTopBarHeight();
  useBackButton(onClose);
  return (
    <Animated.View exiting={SlideOutDown} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <BottomSheet
        // An accessible sheet would hide its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={topBarHeight}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView bounces={false}>
          <View
            onAccessibilityEscape={onClose}
            onLayout={event => onHeightChange?.(event.nativeEvent.layout.height + HANDLE_HEIGHT)}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: SPACING.sm },
  handleIndicator: {
    width: 38,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.separator,
  },
}));
