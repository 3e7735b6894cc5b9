import { useHost } from '@/contexts/HostContext';
import { useToast } from '@/contexts/ToastContext';

import { Notice } from './Notice';
import { TextButton } from './TextButton';

/** Prints the path as well, because an extension cannot be sure that the button will get there. */
export function PermissionNotice({ request }: { request: string }) {
  const host = useHost();
  const toast = useToast();
  return (
    <Notice message={`${request} in Settings › Apps › Quipsake.`}>
      <TextButton
        label="Open Settings"
        onPress={() => host.openSettings().catch(toast.explaining("Couldn't open Settings"))}
      />
    </Notice>
  );
}
