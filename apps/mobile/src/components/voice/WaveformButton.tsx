import { Keyboard } from 'react-native';
import { useStores } from '../../hooks/useStores';
import { createCircleStyle } from '../../theme';
import { Touchable } from '../base/Touchable';
import { Waveform, type WaveformMode } from './Waveform';

export function getWaveformMode(isListening: boolean, isOnline: boolean): WaveformMode {
  if (isListening) {
    return 'listening';
  }
  return isOnline ? 'idle' : 'disabled';
}

interface WaveformButtonProps {
  diameter: number;
  mode: WaveformMode;
}

export function WaveformButton({ diameter, mode }: WaveformButtonProps) {
  const { toggleListening } = useStores().session;
  return (
    <Touchable
      accessibilityLabel={mode === 'listening' ? 'Stop listening' : 'Search by voice'}
      disabled={mode === 'disabled'}
      disabledOpacity={1}
      onPress={() => {
        Keyboard.dismiss();
        toggleListening();
      }}
      style={createCircleStyle(diameter)}
    >
      <Waveform diameter={diameter} mode={mode} />
    </Touchable>
  );
}
