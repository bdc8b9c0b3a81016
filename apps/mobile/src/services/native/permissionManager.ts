import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionManager, PermissionName, PermissionStatus } from '../types';

const { ANDROID, IOS } = PERMISSIONS;

/** Any one permission of a list is sufficient, and an empty list is always granted. */
const SYSTEM_PERMISSIONS: Record<PermissionName, Permission[]> =
  Platform.OS === 'ios'
    ? {
        microphone: [IOS.MICROPHONE],
        speechRecognition: [IOS.SPEECH_RECOGNITION],
        location: [IOS.LOCATION_WHEN_IN_USE],
      }
    : {
        microphone: [ANDROID.RECORD_AUDIO],
        speechRecognition: [],
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      };

export const permissionManager: PermissionManager = {
  checkPermission: name => resolveStatus(name, checkMultiple),
  async requestPermission(name) {
    const status = await resolveStatus(name, requestMultiple);
    return status === 'granted' ? 'granted' : 'denied';
  },
};

async function resolveStatus(
  name: PermissionName,
  getStatuses: (permissions: Permission[]) => Promise<Record<Permission, SystemStatus>>,
): Promise<PermissionStatus> {
  const permissions = SYSTEM_PERMISSIONS[name];
  if (permissions.length === 0) {
    return 'granted';
  }
  const statuses = Object.values(await getStatuses(permissions));
  if (statuses.includes('granted')) {
    return 'granted';
  }
  // In react-native-permissions, "denied" means that the permission can still be requested.
  return statuses.includes('denied') ? 'undetermined' : 'denied';
}
