import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';

interface DialogSurfaceProps extends ViewProps {
  title: string;
  onDismiss(): void;
  /** False when a field inside takes the focus itself. */
  takesFocus?: boolean;
}

/** What dialogs and sheets share: a name, the focus, and the system's ways of backing out. */
export function DialogSurface({
  title,
  onDismiss,
  takesFocus = true,
  style,
  ...rest
}: DialogSurfaceProps) {
  const surface = useRef<View>(null);
  useAnnouncement(title);
  useBackButton(onDismiss);
  useEffect(() => {
    // A view's own `focus` does nothing on a phone.
    if (takesFocus && surface.current) {
      AccessibilityInfo.sendAccessibilityEvent(surface.current, 'focus');
    }
  }, [takesFocus]);

  return (
    <View
      {...rest}
      ref={surface}
      role="dialog"
      aria-label={title}
      aria-modal
      tabIndex={-1}
      onAccessibilityEscape={onDismiss}
      style={[{ outlineStyle: 'solid', outlineWidth: 0 }, style]}
    />
  );
}
