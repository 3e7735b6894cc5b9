import { useLayoutEffect } from 'react';

import { requiredContext } from './requiredContext';

const [TapShieldContext, useRaise] = requiredContext<() => void>('TapShieldContext');
export { TapShieldContext };

/** For a view that puts other controls under the finger when it comes, goes or changes `scene`. */
export function useTapShield(scene?: string | boolean): void {
  const raise = useRaise();
  useLayoutEffect(() => {
    raise();
    return raise;
  }, [raise, scene]);
}
