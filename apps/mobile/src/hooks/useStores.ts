import { createContext, useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { Stores } from '../stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Returns the stores, for their actions. The hooks below subscribe to their state. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores requires a StoresContext provider');
  }
  return stores;
}

type Selector<Name extends keyof Stores, Value> = (state: ExtractState<Stores[Name]>) => Value;

export function useSessionState<Value>(selector: Selector<'session', Value>): Value {
  return useStore(useStores().session, selector);
}

export function useSettings<Value>(selector: Selector<'settings', Value>): Value {
  return useStore(useStores().settings, selector);
}

export function useDeviceState<Value>(selector: Selector<'device', Value>): Value {
  return useStore(useStores().device, selector);
}

export function useLocationState<Value>(selector: Selector<'location', Value>): Value {
  return useStore(useStores().location, selector);
}

export function useIsOnline(): boolean {
  return useDeviceState(state => state.isOnline);
}

export function useHistoryEntries() {
  return useStore(useStores().history, state => state.entries);
}
