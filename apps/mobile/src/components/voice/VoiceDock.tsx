import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useVoiceInput } from '../../hooks/useVoiceInput';
import { createStylesHook, RADIUS, SPACING } from '../../theme';
import { FrostedBackground } from '../base/FrostedBackground';
import { IconButton } from '../base/IconButton';
import { faXmark } from '../base/icons';
import { RequestField } from '../search/RequestField';
import { DockControls } from './DockControls';

const DOCK_HEIGHT = 76;

/** Returns the distance from the bottom of the screen that keeps content clear of the dock. */
export function useDockInset(): number {
  return useBottomInset() + DOCK_HEIGHT + SPACING.md;
}

/** The floating bar that takes a spoken or typed request. Render it above a whole screen. */
export function VoiceDock() {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const voiceInput = useVoiceInput();
  const [isKeyboardSelected, setIsKeyboardSelected] = useState(false);
  const isTyping = isKeyboardSelected && !voiceInput;
  const stopTyping = () => setIsKeyboardSelected(false);
  useBackButton(stopTyping, isTyping);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isTyping}
      keyboardVerticalOffset={SPACING.sm - bottomInset}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View style={[styles.dock, { marginBottom: bottomInset }]}>
        <FrostedBackground />
        {(isTyping || voiceInput) && (
          <View style={[StyleSheet.absoluteFill, styles.activeOutline]} />
        )}
        {isTyping ? (
          <>
            <IconButton
              accessibilityLabel="Cancel typing"
              icon={faXmark}
              variant="muted"
              onPress={stopTyping}
            />
            <RequestField variant="bare" autoFocus onSubmit={stopTyping} />
          </>
        ) : (
          <DockControls
            voiceInput={voiceInput}
            onKeyboardPress={() => setIsKeyboardSelected(true)}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { pointerEvents: 'box-none', justifyContent: 'flex-end' },
  dock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    height: DOCK_HEIGHT,
    marginHorizontal: SPACING.lg,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  activeOutline: { borderRadius: RADIUS.round, borderWidth: 2, borderColor: colors.accent },
}));
