import { useNavigation } from '@react-navigation/native';
import { IconButton } from './IconButton';
import { faChevronLeft } from './icons';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton accessibilityLabel="Back" icon={faChevronLeft} onPress={navigation.goBack} />;
}
