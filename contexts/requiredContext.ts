import { createContext, use } from 'react';

/** A context with no sensible default, and a hook that says so when its provider is missing. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }
  return [Context, useValue] as const;
}
