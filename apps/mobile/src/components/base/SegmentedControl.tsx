import { View } from 'react-native';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel: string;
}

interface SegmentedControlProps<Value> {
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.control}>
      <View style={styles.track} />
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={segment.accessibilityLabel}
            onPress={() => onChange(segment.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="footnoteStrong" color={isSelected ? 'label' : 'secondaryLabel'}>
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStylesHook(({ colors, shadows }) => ({
  control: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  // The track is drawn smaller than the touch areas.
  track: {
    position: 'absolute',
    top: TRACK_PADDING,
    right: 0,
    bottom: TRACK_PADDING,
    left: 0,
    borderRadius: RADIUS.small + TRACK_PADDING,
    backgroundColor: colors.fill,
  },
  touchArea: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 2 * TRACK_PADDING },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.small,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: shadows.control },
}));
