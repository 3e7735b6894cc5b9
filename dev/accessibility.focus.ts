import { AccessibilityInfo } from 'react-native';

/** A browser's screen reader follows the keyboard's focus, and react-native-web lacks this call. */
export function provideAccessibilityFocus(): void {
  AccessibilityInfo.sendAccessibilityEvent = (view) => view.focus();
}
