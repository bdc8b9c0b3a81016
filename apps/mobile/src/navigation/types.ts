import type { RankedResult } from '../search/types';

export type RootStackParamList = {
  Onboarding: undefined;
  Home: undefined;
  Results: undefined;
  Map: undefined;
  Detail: { result: RankedResult };
  Settings: undefined;
};

/** The screens that have the waveform and the view toggle. */
export type MainScreenName = 'Home' | 'Results' | 'Map';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
