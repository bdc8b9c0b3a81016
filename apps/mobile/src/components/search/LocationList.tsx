import { View } from 'react-native';
import type { Place } from '../../services/apiTypes';
import { createStylesHook, RADIUS } from '../../theme';
import { RowList } from '../base/Card';
import type { IconDefinition } from '../base/Icon';
import { faCity, faLandmark, faLocationDot, faRoad, faTrainSubway } from '../base/icons';
import { ListRow } from '../base/ListRow';
import { Touchable } from '../base/Touchable';

const ICON_BY_LOCATION_TYPE: Record<string, IconDefinition> = {
  city: faCity,
  street: faRoad,
  station: faTrainSubway,
  landmark: faLandmark,
};

interface LocationListProps {
  locations: Place[];
  onSelect: (location: Place) => void;
}

export function LocationList({ locations, onSelect }: LocationListProps) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <RowList>
        {locations.map(location => (
          <Touchable
            key={location.placeId}
            accessibilityLabel={[location.name, location.address].filter(Boolean).join(', ')}
            onPress={() => onSelect(location)}
          >
            <ListRow
              icon={ICON_BY_LOCATION_TYPE[location.types[0] ?? ''] ?? faLocationDot}
              title={location.name}
              subtitle={location.address}
            />
          </Touchable>
        ))}
      </RowList>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: {
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
}));
