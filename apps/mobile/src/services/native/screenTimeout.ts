import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

/** Covers one spoken reply, or one utterance and its search. */
export const KEEP_AWAKE_DURATION_MS = 45_000;

let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * Keeps the screen on for `KEEP_AWAKE_DURATION_MS`. The system counts only touches as activity, so
 * it would lock the phone, and thereby end the conversation, 30 seconds after the first tap.
 */
export function extendScreenTimeout() {
  activateKeepAwake();
  clearTimeout(timer);
  timer = setTimeout(deactivateKeepAwake, KEEP_AWAKE_DURATION_MS);
}
