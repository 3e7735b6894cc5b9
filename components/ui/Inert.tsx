import { View, type ViewProps } from 'react-native';

import { useTapShield } from '@/contexts/TapShieldContext';

/** Fills its parent. While `when` holds, nothing inside can be touched, focused or read out. */
export function Inert({ when, style, ...rest }: ViewProps & { when: boolean }) {
  useTapShield(when);
  // `inert` keeps a hardware keyboard's focus out; React Native's types lack it.
  const outOfReach = { 'aria-hidden': when, inert: when };
  return (
    <View
      {...rest}
      {...outOfReach}
      collapsable={false}
      style={[{ flex: 1, pointerEvents: when ? 'none' : 'auto' }, style]}
    />
  );
}
