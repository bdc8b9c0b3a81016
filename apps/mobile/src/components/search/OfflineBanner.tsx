import { useIsOnline } from '../../hooks/useStores';
import { Notice } from '../base/Notice';

export function OfflineBanner() {
  const isOnline = useIsOnline();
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
