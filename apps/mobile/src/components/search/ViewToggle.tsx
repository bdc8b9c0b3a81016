import { useNavigation } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { showMainScreen } from '../../navigation/actions';
import type { MainScreenName } from '../../navigation/types';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText } from '../base/AppText';
import { FrostedBackground } from '../base/FrostedBackground';
import { Icon, type IconDefinition } from '../base/Icon';
import { faListUl, faMap, faMicrophone } from '../base/icons';
import { Touchable } from '../base/Touchable';

/** Larger labels would overlap the buttons beside the toggle on a 320 pt screen. */
const MAX_LABEL_SCALE = 1.15;

/** iOS has no trait for `tab` or `tablist`. It identifies tabs by their `tabbar` parent view. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const TABS: Record<MainScreenName, { label: string; icon: IconDefinition }> = {
  Home: { label: 'Ask', icon: faMicrophone },
  Results: { label: 'List', icon: faListUl },
  Map: { label: 'Map', icon: faMap },
};

export interface ViewToggleProps {
  screenNames: MainScreenName[];
  selectedName: MainScreenName;
}

export function ViewToggle({ screenNames, selectedName }: ViewToggleProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} style={styles.toggle}>
      <FrostedBackground />
      {screenNames.map(name => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'inverseLabel' : 'secondaryLabel';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={TABS[name].label}
            onPress={() => navigation.dispatch(showMainScreen(name))}
            style={styles.touchArea}
          >
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <Icon icon={TABS[name].icon} color={color} size={16} />
              <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {TABS[name].label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toggle: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  touchArea: { height: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.round,
  },
  selectedTab: { backgroundColor: colors.label },
}));
