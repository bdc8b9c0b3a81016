import type { StoreApi } from 'zustand/vanilla';

/** A store that only its own actions can change. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
