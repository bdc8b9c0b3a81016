import { getDisplayFormat } from '../search/formatting';
import type { DisplayFormat } from '../search/types';
import { useDeviceState, useSettings } from './useStores';

export function useDisplayFormat(): DisplayFormat {
  const unit = useSettings(settings => settings.unit);
  const device = useDeviceState(state => state);
  return getDisplayFormat({ unit }, device);
}
