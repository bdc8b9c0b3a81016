import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { showToast } from '../components/base/Toast';
import type { Presenter } from '../stores/sessionTypes';
import { showMainScreen } from './actions';
import type { MainScreenName, RootStackParamList } from './types';

export type NavigationRef = NavigationContainerRefWithCurrent<RootStackParamList>;

/** Returns a presenter that ignores navigation until the navigator is mounted. */
export function createPresenter(navigationRef: NavigationRef): Presenter {
  const getNavigation = () => (navigationRef.isReady() ? navigationRef : null);
  const getRouteName = () => getNavigation()?.getCurrentRoute()?.name;
  const showScreen = (name: MainScreenName) => getNavigation()?.dispatch(showMainScreen(name));

  return {
    showSearch: () => showScreen(getRouteName() === 'Map' ? 'Map' : 'Results'),
    showList: () => showScreen('Results'),
    showMap: () => showScreen('Map'),
    showDetail: result => getNavigation()?.navigate('Detail', { result }),
    showVoiceInput() {
      const routeName = getRouteName();
      if (routeName === 'Detail' || routeName === 'Settings') {
        navigationRef.goBack();
      }
    },
    showToast,
  };
}
