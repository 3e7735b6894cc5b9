import { useHost } from '@/contexts/HostContext';
import { useToast } from '@/contexts/ToastContext';

import { Notice } from './Notice';
import { TextButton } from './TextButton';

interface PermissionNoticeProps {
  request: string;
  onOpenSettings?(): void;
}

/** Prints the path as well, because an extension cannot be sure that the button will get there. */
export function PermissionNotice({ request, onOpenSettings }: PermissionNoticeProps) {
  const host = useHost();
  const toast = useToast();

  function openSettings() {
    onOpenSettings?.();
    host.openSettings().catch(toast.explaining("Couldn't open Settings"));
  }

  return (
    <Notice message={`${request} in Settings › Apps › Quipsake.`}>
      <TextButton label="Open Settings" onPress={openSettings} />
    </Notice>
  );
}
