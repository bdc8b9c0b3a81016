import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createCircleStyle, createStylesHook, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Illustration, type IllustrationSource } from './Illustration';

const COMPACT_CIRCLE_SIZE = 56;
const MAX_PAGE_CIRCLE_SIZE = 136;
const PAGE_CIRCLE_HEIGHT_RATIO = 0.16;
const ILLUSTRATION_RATIO = 0.6;

/** `page` is centered in a screen. `compact` is a short card. */
export type StatusLayout = 'page' | 'compact';

interface StatusMessageProps {
  layout: StatusLayout;
  illustration: IllustrationSource;
  title: string;
  message: string;
  /** The actions that lead out of the state. */
  children?: ReactNode;
}

/** Explains an empty or failed state. */
export function StatusMessage({
  layout,
  illustration,
  title,
  message,
  children,
}: StatusMessageProps) {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const isPage = layout === 'page';
  const circleSize = isPage
    ? Math.min(MAX_PAGE_CIRCLE_SIZE, frame.height * PAGE_CIRCLE_HEIGHT_RATIO)
    : COMPACT_CIRCLE_SIZE;
  const Container = isPage ? View : Card;

  return (
    <Container style={styles[layout]}>
      <View style={isPage ? styles.pageSummary : styles.compactSummary}>
        <View style={[styles.circle, createCircleStyle(circleSize)]}>
          <Illustration source={illustration} size={circleSize * ILLUSTRATION_RATIO} />
        </View>
        <View style={isPage ? styles.pageText : styles.compactText}>
          <AppText role="heading" variant={isPage ? 'heading' : 'name'} isCentered={isPage}>
            {title}
          </AppText>
          <AppText variant={isPage ? 'callout' : 'body'} color="secondaryLabel" isCentered={isPage}>
            {message}
          </AppText>
        </View>
      </View>
      {Children.toArray(children).length > 0 && <View style={styles.actions}>{children}</View>}
    </Container>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 318,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingBottom: '12%',
  },
  pageSummary: { alignItems: 'center', gap: SPACING.xl },
  pageText: { gap: SPACING.sm, maxWidth: 290 },
  compact: { gap: SPACING.md, padding: SPACING.lg },
  compactSummary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  compactText: { flex: 1 },
  circle: { backgroundColor: colors.accentTint },
  actions: { gap: SPACING.sm },
}));
