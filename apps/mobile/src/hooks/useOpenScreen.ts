import { useNavigation } from '@react-navigation/native';
import type { RankedResult } from '../search/types';
import { useStores } from './useStores';

/** Returns functions that open the screens without a waveform. They close the microphone first. */
export function useOpenScreen() {
  const navigation = useNavigation();
  const { cancelListening } = useStores().session;
  return {
    openDetail(result: RankedResult): void {
      cancelListening();
      navigation.navigate('Detail', { result });
    },
    openSettings(): void {
      cancelListening();
      navigation.navigate('Settings');
    },
  };
}
