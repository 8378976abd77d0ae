import type { ComponentType, ReactNode } from 'react';
import { createStore, useStore } from './store';

export interface Awaiting {
  /** Shown until the component has arrived. */
  fallback?: ReactNode;
}

/** A component that is downloaded when it is first shown. React's `lazy` would hold it until 300 ms after its fallback. */
export function onDemand<Props extends object>(
  download: () => Promise<ComponentType<Props>>,
): ComponentType<Props & Awaiting> {
  const outcome = createStore<{ Component?: ComponentType<Props>; error?: unknown }>({});
  let asked: Promise<void> | undefined;
  return function OnDemand(props) {
    const { Component, error } = useStore(outcome);
    asked ??= download().then(
      (arrived) => outcome.set({ Component: arrived }),
      (failure: unknown) => outcome.set({ error: failure }),
    );
    if (error) throw error;
    return Component ? <Component {...props} /> : props.fallback;
  };
}
