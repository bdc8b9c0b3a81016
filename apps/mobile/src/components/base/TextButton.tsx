import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

/** A secondary action that sits in a line of text. */
export function TextButton({ label, onPress, color = 'accent' }: TextButtonProps) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
