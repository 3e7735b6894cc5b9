import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { useTapShield } from '@/contexts/TapShieldContext';

import { useStyles } from './Screen.styles';

export function Screen({ children }: { children: ReactNode }) {
  useTapShield();
  return <View style={useStyles().screen}>{children}</View>;
}

/** Holds a notice under the top bar, in sight however far the screen is scrolled. */
export function Pinned({ children }: { children: ReactNode }) {
  return <View style={useStyles().pinned}>{children}</View>;
}

/** What lies under a top bar: one scrolling column within the screen margins. */
export function ScreenBody({
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[styles.body, contentContainerStyle]}
    />
  );
}
