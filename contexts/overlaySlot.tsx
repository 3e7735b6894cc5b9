import {
  createContext,
  use,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { requiredContext } from './requiredContext';

/** Holds one overlay at a time. Only its view re-renders when it changes, not everyone who can set it. */
export function overlaySlot<Overlay>(name: string) {
  const ShownContext = createContext<Overlay | null>(null);
  const [SetterContext, useSetter] =
    requiredContext<Dispatch<SetStateAction<Overlay | null>>>(name);

  function Provider({ children }: { children: ReactNode }) {
    const [shown, setShown] = useState<Overlay | null>(null);
    return (
      <SetterContext value={setShown}>
        <ShownContext value={shown}>{children}</ShownContext>
      </SetterContext>
    );
  }

  function useShown() {
    return use(ShownContext);
  }

  return [Provider, useShown, useSetter] as const;
}
