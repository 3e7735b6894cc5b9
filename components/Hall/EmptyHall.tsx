import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/ListState';
import { useEarlierHall } from '@/hooks/hall/useEarlierHall';
import { hallLabel } from '@/rules/halls';
import { counted } from '@/rules/text';
import { useAppSelector } from '@/store/store.hooks';

export function EmptyHall() {
  const { isSearching, earlier, accept, isAccepting, decline } = useEarlierHall();
  const isDamaged = useAppSelector(({ hall }) => hall.damagedCount > 0);

  if (isSearching) return <LoadingState />;
  if (!earlier) {
    return (
      <EmptyState
        title={isDamaged ? 'No quotes could be opened' : 'No quotes yet, save the first one'}
        message={'Only you see this hall and its reactions.\nSend a card to share one.'}
      />
    );
  }
  return (
    <EmptyState
      icon="people"
      title="Has this group changed?"
      message={`You saved ${counted(earlier.summary.count, 'quote')} with most of these people, in “${hallLabel(earlier, null)}”.`}
    >
      <Button label="Start fresh" tone="outlined" shape="pill" onPress={decline} />
      <Button
        label="Bring over"
        shape="pill"
        isBusy={isAccepting}
        onPress={() => accept(earlier.id)}
      />
    </EmptyState>
  );
}
