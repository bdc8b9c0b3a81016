import { ActionSheet } from '../../components/base/ActionSheet';
import { RowList } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { faChevronRight } from '../../components/base/icons';
import { MapsAppRow } from '../../components/place/MapsAppRow';
import { useDeviceState, useSettings, useStores } from '../../hooks/useStores';
import type { MapsApp } from '../../search/types';
import type { Place } from '../../services/apiTypes';

interface DirectionsSheetProps {
  place: Place;
  onClose: () => void;
}

/** Asks which maps app to use this once. */
export function DirectionsSheet({ place, onClose }: DirectionsSheetProps) {
  const { openDirections } = useStores().session;
  const mapsApps = useDeviceState(state => state.mapsApps);
  const preferredApp = useSettings(settings => settings.preferredMapsApp);

  function selectApp(app: MapsApp): void {
    onClose();
    openDirections(place, app);
  }

  return (
    <ActionSheet title={`Directions to ${place.name}`} onClose={onClose}>
      <RowList>
        {mapsApps.map(({ app, isInstalled }) => (
          <MapsAppRow
            key={app}
            app={app}
            isInstalled={isInstalled}
            subtitle={app === preferredApp ? 'Preferred' : undefined}
            onPress={() => selectApp(app)}
          >
            <Icon icon={faChevronRight} color="secondaryLabel" size={14} />
          </MapsAppRow>
        ))}
      </RowList>
    </ActionSheet>
  );
}
