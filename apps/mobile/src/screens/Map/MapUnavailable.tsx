import compass from '@iconify-icons/noto/compass';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/base/Button';
import { faListUl } from '../../components/base/icons';
import { StatusMessage } from '../../components/base/StatusMessage';
import { showMainScreen } from '../../navigation/actions';
import { SPACING } from '../../theme';

/** Takes the position of the map in a build without a Google Maps key. */
export function MapUnavailable({ hasResults }: { hasResults: boolean }) {
  const navigation = useNavigation();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <StatusMessage
        layout="page"
        illustration={compass}
        title="The map isn’t available"
        message="Search and directions still work."
      >
        {hasResults && (
          <Button
            label="Show list"
            icon={faListUl}
            onPress={() => navigation.dispatch(showMainScreen('Results'))}
          />
        )}
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});
