import { ListCard } from '../../components/base/Card';
import { faLocationArrow } from '../../components/base/icons';
import { ListRow } from '../../components/base/ListRow';
import { Touchable } from '../../components/base/Touchable';
import { LocationField } from '../../components/search/LocationField';
import { useDeviceState, useStores } from '../../hooks/useStores';

const DEVICE_POSITION_LABEL = 'Use my current location';

interface OriginPickerProps {
  autoFocus: boolean;
  onSelect: () => void;
}

/** Chooses between a typed location and the device's position. */
export function OriginPicker({ autoFocus, onSelect }: OriginPickerProps) {
  const { location } = useStores();
  const isLocationDenied = useDeviceState(state => state.permissions.location === 'denied');

  function selectDevicePosition(): void {
    location.selectDevicePosition();
    onSelect();
  }

  return (
    <>
      <LocationField autoFocus={autoFocus} onSelect={onSelect} />
      {!isLocationDenied && (
        <ListCard>
          <Touchable accessibilityLabel={DEVICE_POSITION_LABEL} onPress={selectDevicePosition}>
            <ListRow icon={faLocationArrow} title={DEVICE_POSITION_LABEL} />
          </Touchable>
        </ListCard>
      )}
    </>
  );
}
