import type { ReactNode } from 'react';
import { MAPS_APP_NAMES } from '../../search/labels';
import type { MapsApp } from '../../search/types';
import { faMap, faMapLocationDot } from '../base/icons';
import { ListRow } from '../base/ListRow';
import { Touchable, type TouchableProps } from '../base/Touchable';

const MAPS_APP_ICONS = { apple: faMap, google: faMapLocationDot };

interface MapsAppRowProps extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked'> {
  app: MapsApp;
  isInstalled: boolean;
  subtitle?: string;
  /** The accessory at the end of the row. */
  children: ReactNode;
}

/** A maps app to choose. It is disabled when the app is not installed. */
export function MapsAppRow({
  app,
  isInstalled,
  subtitle,
  children,
  ...touchableProps
}: MapsAppRowProps) {
  const note = isInstalled ? subtitle : 'Not installed';
  return (
    <Touchable
      accessibilityLabel={MAPS_APP_NAMES[app]}
      accessibilityHint={note}
      disabled={!isInstalled}
      {...touchableProps}
    >
      <ListRow icon={MAPS_APP_ICONS[app]} title={MAPS_APP_NAMES[app]} subtitle={note}>
        {children}
      </ListRow>
    </Touchable>
  );
}
