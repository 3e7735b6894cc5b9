import { Dimensions } from 'react-native';

/** Reports the reader's text size now and at each change. It is 0 in an extension. */
export function followTextScale(report: (size: { textScale: number }) => void) {
  report({ textScale: Dimensions.get('window').fontScale });
  Dimensions.addEventListener('change', ({ window }) => report({ textScale: window.fontScale }));
}
