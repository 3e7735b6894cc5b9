import { Button } from '@/components/ui/Button';
import { EmptyState, FailedState, LoadingState } from '@/components/ui/ListState';
import { Text } from '@/components/ui/Text';
import { useLoaded } from '@/hooks/useLoaded';
import { isEmpty } from '@/rules/backup';
import { explainUnread } from '@/rules/failure';
import { tallyPhone } from '@/store/backup.thunks';
import { useAppDispatch } from '@/store/store.hooks';

import { Statement } from './Statement';
import { TallyList } from './TallyList';

interface BackupOfferProps {
  onSave(): void;
  isSaving: boolean;
  failure: string | null;
}

export function BackupOffer({ onSave, isSaving, failure }: BackupOfferProps) {
  const dispatch = useAppDispatch();
  const [tally, reload] = useLoaded(() => dispatch(tallyPhone()));

  if (tally.status === 'loading') return <LoadingState />;
  if (tally.status === 'failed') {
    return (
      <FailedState
        title="Couldn't read your data"
        message={explainUnread(tally.error)}
        onRetry={reload}
      />
    );
  }
  if (isEmpty(tally.value)) {
    return (
      <EmptyState
        icon="archive-outline"
        title="Nothing to back up yet"
        message="Save a quote or make a template, then come back."
      />
    );
  }
  return (
    <Statement
      title="Everything, in one file"
      message="Anyone with the file can read your quotes, so keep it somewhere safe."
      failure={failure}
      action={
        <Button label="Save backup" icon="folder-outline" isBusy={isSaving} onPress={onSave} />
      }
    >
      <TallyList held={tally.value} />
      <Text variant="caption" color="secondary">
        You choose the folder, and Quipsake sends the file nowhere. It holds no contact IDs.
      </Text>
    </Statement>
  );
}
