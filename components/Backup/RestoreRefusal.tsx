import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/ListState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function RestoreRefusal({ cause, children }: { cause: string; children: ReactNode }) {
  useAnnouncement(cause);
  return (
    <EmptyState
      role="alert"
      icon="alert-circle-outline"
      title="Couldn't restore this file"
      message={`${cause} Nothing has been changed.`}
    >
      {children}
    </EmptyState>
  );
}
