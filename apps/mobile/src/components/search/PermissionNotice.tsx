import { useDeviceState, useStores } from '../../hooks/useStores';
import type { PermissionName } from '../../services/types';
import { Notice } from '../base/Notice';

const PERMISSION_NOUNS: [PermissionName, string][] = [
  ['microphone', 'the microphone'],
  ['speechRecognition', 'speech recognition'],
  ['location', 'location'],
];

function joinNouns(nouns: string[]): string {
  return [nouns.slice(0, -1).join(', '), nouns.at(-1)].filter(Boolean).join(' and ');
}

/** Names the denied permissions and links to the system settings. Empty when none is denied. */
export function PermissionNotice() {
  const { openSystemSettings } = useStores().device;
  const permissions = useDeviceState(state => state.permissions);
  const deniedNouns = PERMISSION_NOUNS.filter(([name]) => permissions[name] === 'denied').map(
    ([, noun]) => noun,
  );
  if (deniedNouns.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="info"
      message={`Turn on ${joinNouns(deniedNouns)} to search hands-free.`}
      action={{ label: 'Open Settings', onPress: openSystemSettings }}
    />
  );
}
