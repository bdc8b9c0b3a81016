import { type PropsWithChildren, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ControlPanel } from './ControlPanel';

const WIDE_WINDOW_MIN_WIDTH = 760;
const PHONE_SIZE = { width: 390, height: 844 };
const PHONE_MARGIN = 16;

const NOTCHED_PHONE_MIN_HEIGHT = 780;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Gives `children` a phone's size and safe area. A wide window also shows the control panel. */
export function PreviewFrame({ children }: PropsWithChildren) {
  const viewport = useWindowDimensions();
  const isWide = viewport.width >= WIDE_WINDOW_MIN_WIDTH;
  const width = isWide ? PHONE_SIZE.width : viewport.width;
  const height = isWide
    ? Math.min(PHONE_SIZE.height, viewport.height - 2 * PHONE_MARGIN)
    : viewport.height;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets =
    height >= NOTCHED_PHONE_MIN_HEIGHT ? NOTCHED_PHONE_INSETS : HOME_BUTTON_PHONE_INSETS;

  return (
    <div className={isWide ? 'page page-wide' : 'page'}>
      <main className="phone" style={{ width, height }}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </main>
      {isWide && <ControlPanel />}
    </div>
  );
}
