import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useIsOnline, useStores } from '../../hooks/useStores';
import { MAX_TRANSCRIPT_LENGTH } from '../../search/interpretation';
import { IconButton } from '../base/IconButton';
import { faArrowRight } from '../base/icons';
import { TextField, type TextFieldProps } from '../base/TextField';

interface RequestFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'icon' | 'variant'> {
  onSubmit: () => void;
}

/** Takes a typed request in place of a spoken one. */
export function RequestField({ onSubmit, ...fieldProps }: RequestFieldProps) {
  const { submitText } = useStores().session;
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const canSubmit = isOnline && text.trim() !== '';

  function submitRequest(): void {
    if (canSubmit) {
      Keyboard.dismiss();
      submitText(text);
      setText('');
      onSubmit();
    }
  }

  return (
    <TextField
      accessibilityLabel="Your request"
      placeholder="Ramen, tacos…"
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_TRANSCRIPT_LENGTH}
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitRequest}
      {...fieldProps}
    >
      <IconButton
        accessibilityLabel="Search"
        icon={faArrowRight}
        variant="filled"
        disabled={!canSubmit}
        onPress={submitRequest}
      />
    </TextField>
  );
}
