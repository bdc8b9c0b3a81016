import { Platform } from 'react-native';
import { classifyRecognizerError } from './recognizerErrors';

if (Platform.OS === 'ios') {
  it.each([
    ['1110/No speech detected', 'no_speech'],
    ['203/Retry', 'no_speech'],
    ['216/The operation couldn’t be completed.', 'no_speech'],
    ['301/Recognition request was canceled', 'no_speech'],
    ['1700/Request is not authorized', 'permission_denied'],
    ['User denied access to speech recognition', 'permission_denied'],
    ['Speech recognition restricted on this device', 'permission_denied'],
    ['Speech recognition not yet authorized', 'permission_denied'],
    ['102/Failed to access assets', 'unavailable'],
    ['201/Siri and Dictation are disabled', 'unavailable'],
    ['203/Quota limit reached', 'failed'],
    ['Session activation failed', 'failed'],
  ])('classifies the message "%s" as %s', (message, expectedKind) => {
    expect(classifyRecognizerError({ error: { message } })).toBe(expectedKind);
  });
} else {
  it.each([
    ['6', 'no_speech'],
    ['7', 'no_speech'],
    ['9', 'permission_denied'],
    ['12', 'unavailable'],
    ['13', 'unavailable'],
    ['2', 'failed'],
    ['5', 'failed'],
    ['8', 'failed'],
  ])('classifies code %s as %s', (code, expectedKind) => {
    expect(classifyRecognizerError({ error: { code } })).toBe(expectedKind);
  });
}
