import { Platform, View } from 'react-native';
import { Badge } from '../../components/base/Badge';
import { ListCard } from '../../components/base/Card';
import { Icon, type IconDefinition } from '../../components/base/Icon';
import {
  faCircleCheck,
  faCommentDots,
  faLocationArrow,
  faMicrophone,
} from '../../components/base/icons';
import { ListRow } from '../../components/base/ListRow';
import { useDeviceState } from '../../hooks/useStores';
import type { PermissionName } from '../../services/types';

interface PermissionDescription {
  name: PermissionName;
  icon: IconDefinition;
  title: string;
  purpose: string;
}

const PERMISSIONS: PermissionDescription[] = [
  { name: 'microphone', icon: faMicrophone, title: 'Microphone', purpose: 'To hear your request' },
  {
    name: 'speechRecognition',
    icon: faCommentDots,
    title: 'Speech recognition',
    purpose: 'To turn it into words',
  },
  {
    name: 'location',
    icon: faLocationArrow,
    title: 'Location',
    purpose: 'Only while you use the app',
  },
];

/** Android has no speech recognition permission. */
const PLATFORM_PERMISSIONS = PERMISSIONS.filter(
  ({ name }) => name !== 'speechRecognition' || Platform.OS !== 'android',
);

export function PermissionList() {
  const statusByName = useDeviceState(state => state.permissions);
  return (
    <ListCard>
      {PLATFORM_PERMISSIONS.map(({ name, icon, title, purpose }) => (
        <ListRow key={name} icon={icon} title={title} subtitle={purpose}>
          {statusByName[name] === 'granted' && (
            <View accessible role="img" aria-label={`${title} allowed`}>
              <Icon icon={faCircleCheck} color="successFill" size={25} />
            </View>
          )}
          {statusByName[name] === 'denied' && <Badge label="Off" tone="error" />}
        </ListRow>
      ))}
    </ListCard>
  );
}
