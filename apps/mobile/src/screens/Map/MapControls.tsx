import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { FrostedBackground } from '../../components/base/FrostedBackground';
import { IconButton } from '../../components/base/IconButton';
import { faLocationCrosshairs } from '../../components/base/icons';
import { Touchable } from '../../components/base/Touchable';
import type { RankedResult } from '../../search/types';
import { createCircleStyle, createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../theme';

interface RankPickerProps {
  results: RankedResult[];
  selectedResult: RankedResult | null;
  /** Receives null when the selected number is pressed again. */
  onSelect: (result: RankedResult | null) => void;
}

interface MapControlsProps extends RankPickerProps {
  onRecenterPress: () => void;
}

/** The controls sit on the right, because Google's logo takes the bottom left corner. */
export function MapControls({ onRecenterPress, ...pickerProps }: MapControlsProps) {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      {pickerProps.results.length > 0 && <RankPicker {...pickerProps} />}
      <IconButton
        accessibilityLabel="Recenter map"
        icon={faLocationCrosshairs}
        color="accent"
        onPress={onRecenterPress}
      />
    </View>
  );
}

/** Selects a pin that another one covers, and any pin for a screen reader. */
function RankPicker({ results, selectedResult, onSelect }: RankPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <FrostedBackground />
      {results.map(result => {
        const isSelected = result === selectedResult;
        return (
          <Touchable
            key={result.rank}
            accessibilityLabel={`Result ${result.rank}, ${result.place.name}`}
            aria-expanded={isSelected}
            onPress={() => onSelect(isSelected ? null : result)}
            style={styles.touchArea}
          >
            <View style={[styles.rank, isSelected && styles.selectedRank]}>
              <AppText
                variant="button"
                color={isSelected ? 'onFill' : 'label'}
                allowFontScaling={false}
              >
                {result.rank}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  controls: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
  },
  picker: { flexDirection: 'row' },
  touchArea: createCircleStyle(MIN_TOUCH_SIZE),
  rank: createCircleStyle(MIN_TOUCH_SIZE - SPACING.sm),
  selectedRank: { backgroundColor: colors.accentFill },
}));
