import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

/** Neither mounts nor updates its content while another screen covers this one. */
export function HeldWhileCovered({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState<ReactNode>(null);
  if (isFocused && held !== children) setHeld(children);
  return held;
}
