import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import type { Routes } from '@/types/routes';

/** As long as a screen takes to slide over another. */
const TRANSITION_MS = 500;

/** False while another screen covers all of this one. */
export function useIsInSight(): boolean {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const isFocused = useIsFocused();
  const [isCovered, setIsCovered] = useState(false);
  if (isFocused && isCovered) setIsCovered(false);

  useEffect(() => {
    if (isFocused) return;
    const timer = setTimeout(() => setIsCovered(true), TRANSITION_MS);
    // A swipe back uncovers a screen before giving it focus.
    const unsubscribe = navigation.addListener('transitionStart', ({ data }) => {
      if (!data.closing) setIsCovered(false);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [navigation, isFocused]);

  return !isCovered;
}
