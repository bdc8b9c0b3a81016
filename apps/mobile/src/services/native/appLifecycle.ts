import { AppState } from 'react-native';
import type { AppLifecycle } from '../types';

export const appLifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
