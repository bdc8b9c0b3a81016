import { IconButton } from '../../components/base/IconButton';
import { faKeyboard, faXmark } from '../../components/base/icons';
import { TopBar } from '../../components/base/TopBar';
import { SearchTopBar } from '../../components/search/SearchTopBar';
import { useIsOnline, useStores } from '../../hooks/useStores';
import type { HomeFields } from './useHomeFields';

interface HomeTopBarProps {
  fields: HomeFields;
  isListening: boolean;
}

export function HomeTopBar({ fields, isListening }: HomeTopBarProps) {
  const { cancelListening } = useStores().session;
  if (isListening) {
    return (
      <TopBar
        left={
          <IconButton
            accessibilityLabel="Cancel listening"
            icon={faXmark}
            onPress={cancelListening}
          />
        }
      />
    );
  }
  return (
    <SearchTopBar
      left={<TypingButton fields={fields} />}
      screenNames={['Home', 'Map']}
      selectedName="Home"
    />
  );
}

function TypingButton({ fields }: { fields: HomeFields }) {
  const isOnline = useIsOnline();
  if (fields.isTyping) {
    return (
      <IconButton accessibilityLabel="Cancel typing" icon={faXmark} onPress={fields.cancelTyping} />
    );
  }
  if (fields.request.status === 'required') {
    return null;
  }
  return (
    <IconButton
      accessibilityLabel="Type a request"
      icon={faKeyboard}
      disabled={!isOnline}
      onPress={fields.request.open}
    />
  );
}
