import { ScrollView } from 'react-native';
import { SearchStatus } from '../../components/search/SearchStatus';
import type { EmptyOutcome, ErrorOutcome } from '../../search/types';
import { createStylesHook, RADIUS, SPACING } from '../../theme';

interface MapStatusProps {
  outcome: EmptyOutcome | ErrorOutcome;
  onHeightChange: (height: number) => void;
}

/** A card over the map for a search without results. It scrolls when it does not fit. */
export function MapStatus({ outcome, onHeightChange }: MapStatusProps) {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={styles.card}
    >
      <SearchStatus outcome={outcome} layout="compact" />
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  card: {
    flexGrow: 0,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: shadows.floating,
  },
}));
