import { createTimer, ignoreAbort } from './cancellation';
import type { InterpretedTranscript } from './interpretation';
import { normalizeText } from './text';
import type { SearchOutcome } from './types';

const PREFETCH_DELAY_MS = 500;

/** A search whose interpretation has been requested. It has no visible effect. */
export interface StartedSearch {
  interpretation: Promise<InterpretedTranscript>;
  /** The first call starts the place search. */
  getOutcome(): Promise<SearchOutcome>;
}

export interface Prefetcher {
  /** Discards the current prefetch, and starts another if `transcript` stays unchanged. */
  updateTranscript(transcript: string): void;
  /** Returns the prefetch if it matches `finalTranscript`, and discards it otherwise. */
  claimSearch(finalTranscript: string): StartedSearch | null;
  discardSearch(): void;
}

interface Prefetch {
  normalizedTranscript: string;
  controller: AbortController;
  search: StartedSearch | null;
}

/** `startSearch` returns null for a transcript that must not be prefetched. */
export function createPrefetcher(
  startSearch: (transcript: string, signal: AbortSignal) => StartedSearch | null,
): Prefetcher {
  const timer = createTimer();
  let current: Prefetch | null = null;

  async function runPrefetch(prefetch: Prefetch, transcript: string) {
    const search = startSearch(transcript, prefetch.controller.signal);
    prefetch.search = search;
    if (search && (await search.interpretation).request.intent.command === 'search') {
      await search.getOutcome();
    }
  }

  function discardSearch() {
    timer.cancel();
    current?.controller.abort();
    current = null;
  }

  return {
    updateTranscript(transcript) {
      const normalizedTranscript = normalizeText(transcript);
      if (normalizedTranscript === current?.normalizedTranscript) {
        return;
      }
      discardSearch();
      const controller = new AbortController();
      const prefetch = { normalizedTranscript, controller, search: null };
      current = prefetch;
      timer.start(PREFETCH_DELAY_MS, () => runPrefetch(prefetch, transcript).catch(ignoreAbort));
    },
    claimSearch(finalTranscript) {
      timer.cancel();
      if (normalizeText(finalTranscript) !== current?.normalizedTranscript) {
        discardSearch();
      }
      return current?.search ?? null;
    },
    discardSearch,
  };
}
