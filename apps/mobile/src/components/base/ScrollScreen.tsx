import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStylesHook, SPACING } from '../../theme';
import { useTopBarHeight } from './TopBar';

/** The scroll distance over which the background of the top bar appears. */
const BAR_FADE_DISTANCE = 16;

interface ScrollScreenProps {
  /** Drawn behind the content, without scrolling. */
  background?: ReactNode;
  topBar?: ReactNode;
  /** Stays below the content. */
  footer?: ReactNode;
  /** Covers the screen, and hides the rest of it from screen readers. */
  modal?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  /** The content scrolls back to the top when this value changes. */
  scrollResetKey?: unknown;
  children: ReactNode;
}

/** A screen whose content scrolls clear of the system bars, the top bar and the keyboard. */
export function ScrollScreen({
  background,
  topBar,
  footer,
  modal,
  contentStyle,
  scrollResetKey,
  children,
}: ScrollScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topBarHeight = useTopBarHeight();
  const bottomInset = useBottomInset();
  const paddingTop = topBar ? topBarHeight : insets.top;
  const paddingBottom = SPACING.md + (footer ? 0 : bottomInset);

  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);

  const scrollRef = useRef<ComponentRef<typeof Animated.ScrollView>>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const barFadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, BAR_FADE_DISTANCE], [0, 1], Extrapolation.CLAMP),
  }));

  return (
    <View style={styles.screen}>
      {background}
      {/* An edge-to-edge Android window does not resize for the keyboard, so it pads like iOS. */}
      <KeyboardAvoidingView behavior="padding" aria-hidden={Boolean(modal)} style={styles.body}>
        <View style={[styles.topBar, { height: paddingTop }]}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.barBackground, barFadeStyle]} />
          {topBar}
        </View>
        <Animated.ScrollView
          ref={scrollRef}
          onScroll={handleScroll}
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingTop, paddingBottom }, contentStyle]}
        >
          {children}
        </Animated.ScrollView>
        {footer && (
          <View
            style={[
              styles.footer,
              isOverflowing && styles.footerBorder,
              { paddingBottom: bottomInset },
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {modal}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  // `zIndex` starts a stacking context, which keeps the top bar below a modal.
  body: { flex: 1, zIndex: 0 },
  // The bar precedes the content for screen readers, and `zIndex` draws it above.
  topBar: { pointerEvents: 'box-none', position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  barBackground: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  footerBorder: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
}));
