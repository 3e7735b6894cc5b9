import { Button } from '@/components/ui/Button';
import { EmptyState, FailedState, LoadingState } from '@/components/ui/ListState';
import type { useStudioVisit } from '@/hooks/studio/useStudioVisit';
import { TEMPLATES_FULL } from '@/rules/templates';

/** Shown in place of the Studio while it cannot open. */
export function StudioObstacle({ entry }: { entry: ReturnType<typeof useStudioVisit> }) {
  switch (entry.obstacle) {
    case 'otherWork':
      return (
        <EmptyState
          icon="brush-outline"
          title="You have an unfinished template"
          message="The Studio holds one at a time."
        >
          <Button label="Continue it" shape="pill" onPress={entry.resumeOtherWork} />
          <Button
            label="Discard it"
            shape="pill"
            tone="outlined"
            onPress={entry.discardOtherWork}
          />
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
        <EmptyState icon="albums-outline" title="No room for another" message={TEMPLATES_FULL} />
      );
    default:
      return <LoadingState />;
  }
}
