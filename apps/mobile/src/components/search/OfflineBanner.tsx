import { useDeviceState } from '../../hooks/useStores';
import { Notice } from '../base/Notice';

export function OfflineBanner() {
  const isOnline = useDeviceState(state => state.isOnline);
  if (isOnline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="You’re offline."
      message="Search is paused until you reconnect."
    />
  );
}
