import type { ReactNode } from 'react';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { IconButton } from '../base/IconButton';
import { faGear } from '../base/icons';
import { TopBar } from '../base/TopBar';
import { ViewToggle, type ViewToggleProps } from './ViewToggle';

interface SearchTopBarProps extends ViewToggleProps {
  left: ReactNode;
}

/** The top bar of Home, Results and Map. */
export function SearchTopBar({ left, ...toggleProps }: SearchTopBarProps) {
  const { openSettings } = useOpenScreen();
  return (
    <TopBar
      left={left}
      center={<ViewToggle {...toggleProps} />}
      right={<IconButton accessibilityLabel="Settings" icon={faGear} onPress={openSettings} />}
    />
  );
}
