import { AppText } from '../../components/base/AppText';
import { ListCard } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { faChevronRight, faGlobe, faLocationDot, faPhone } from '../../components/base/icons';
import { ListRow } from '../../components/base/ListRow';
import { Touchable } from '../../components/base/Touchable';
import { useStores } from '../../hooks/useStores';
import { splitAddress } from '../../search/formatting';
import type { Place } from '../../services/apiTypes';
import { OpeningHours } from './OpeningHours';

/** The hours, the address, and whichever of the phone number and the website the record has. */
export function PlaceInfo({ place }: { place: Place }) {
  const { callPlace, openWebsite } = useStores().session;
  const { street, locality } = splitAddress(place.address);
  return (
    <ListCard>
      <OpeningHours place={place} />
      {street ? (
        <ListRow icon={faLocationDot} title={street} subtitle={locality} />
      ) : (
        <ListRow
          icon={faLocationDot}
          title="No address listed"
          subtitle="Directions go to the pin"
        />
      )}
      {place.phone !== null && (
        <Touchable accessibilityLabel={`Call ${place.phone}`} onPress={() => callPlace(place)}>
          <ListRow icon={faPhone} title={place.phone}>
            <AppText variant="bodyStrong" color="accent">
              Call
            </AppText>
          </ListRow>
        </Touchable>
      )}
      {place.website !== null && (
        <Touchable role="link" accessibilityLabel="Website" onPress={() => openWebsite(place)}>
          <ListRow icon={faGlobe} title="Website" subtitle={formatHostName(place.website)}>
            <Icon icon={faChevronRight} color="secondaryLabel" size={14} />
          </ListRow>
        </Touchable>
      )}
    </ListCard>
  );
}

function formatHostName(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*/, '');
}
