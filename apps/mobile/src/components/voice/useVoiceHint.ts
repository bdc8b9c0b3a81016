import { useHistoryEntries, useSessionState } from '../../hooks/useStores';

const COMMAND_HINTS = ['“The closest one”', '“Open number one”', '“Only open now”'];

/** Returns the words that complete "Tap and say". Each new search teaches another command. */
export function useVoiceHint(): string {
  const status = useSessionState(state => state.session.status);
  const searchCount = useHistoryEntries().length;
  const commandHint = COMMAND_HINTS[searchCount % COMMAND_HINTS.length];
  if (status === 'results' && commandHint) {
    return commandHint;
  }
  return status === 'idle' ? '“Ramen nearby”' : 'a new craving';
}
