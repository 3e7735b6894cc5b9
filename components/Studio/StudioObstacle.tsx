import { Button } from '@/components/ui/Button';
import { EmptyState, FailedState, LoadingState } from '@/components/ui/ListState';
import type { useStudioVisit } from '@/hooks/studio/useStudioVisit';
import { TEMPLATES_FULL } from '@/rules/templates';

interface StudioObstacleProps {
  entry: ReturnType<typeof useStudioVisit>;
  onManage(): void;
}

/** Shown in place of the Studio while it cannot open. */
export function StudioObstacle({ entry, onManage }: StudioObstacleProps) {
  switch (entry.obstacle) {
    case 'otherWork':
      return (
        <EmptyState
          icon="brush-outline"
          title="You have an unfinished template"
          message="The Studio holds one at a time."
        >
          <Button
            label="Discard it"
            shape="pill"
            tone="outlined"
            onPress={entry.discardOtherWork}
          />
          <Button label="Continue it" shape="pill" onPress={entry.resumeOtherWork} />
        </EmptyState>
      );
    case 'unreadable':
      return (
        <FailedState
          title="Couldn't open the template"
          message="Nothing has been changed or lost."
          onRetry={entry.retry}
        />
      );
    case 'full':
      return (
        <EmptyState icon="albums-outline" title="No room for another" message={TEMPLATES_FULL}>
          <Button label="Manage templates" shape="pill" onPress={onManage} />
        </EmptyState>
      );
    default:
      return <LoadingState />;
  }
}
