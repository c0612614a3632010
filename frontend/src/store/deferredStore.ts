import { startTransition, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Reads a store as its own hook does, but renders each change in a transition, which yields to touches and typing.
 * `selectValue` and `isEqual` must keep their identity between renders.
 */
export function useDeferredStoreValue<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  isEqual: (previousValue: Value, newValue: Value) => boolean = Object.is,
): Value {
  const [value, setValue] = useState(() => selectValue(store.getState()));

  useEffect(() => {
    let latestValue = selectValue(store.getState());
    setValue(latestValue);
    return store.subscribe((state) => {
      const newValue = selectValue(state);
      if (isEqual(latestValue, newValue)) return;
      latestValue = newValue;
      startTransition(() => setValue(newValue));
    });
  }, [store, selectValue, isEqual]);

  return value;
}

function selectState<State>(state: State): State {
  return state;
}

export function useDeferredStore<State>(store: StoreApi<State>): State {
  return useDeferredStoreValue(store, selectState);
}
