import type { IconName } from '@/components/ui/Icon';
import { EmptyState } from '@/components/ui/ListState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface JobProgressProps {
  title: string;
  icon: IconName;
  fraction: number;
}

export function JobProgress({ title, icon, fraction }: JobProgressProps) {
  useAnnouncement(title);
  return (
    <EmptyState icon={icon} title={title} message="Stay on this screen until it finishes.">
      <ProgressBar label={title} fraction={fraction} />
    </EmptyState>
  );
}
