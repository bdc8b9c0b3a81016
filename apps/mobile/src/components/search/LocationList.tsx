import type { Place } from '../../services/apiTypes';
import { ListCard } from '../base/Card';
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
  return (
    <ListCard>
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
    </ListCard>
  );
}
