import { FailedState, LoadingState } from '@/components/ui/ListState';
import { retryReading } from '@/store/hall.thunks';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';

import { EmptyHall } from './EmptyHall';

/** Stands where a hall's quotes would be, and says why there are none. */
export function HallPlaceholder() {
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector(({ hall }) => hall.status === 'loading');
  const failure = useAppSelector(({ hall }) => hall.failure);

  if (isLoading) return <LoadingState />;
  if (failure === null) return <EmptyHall />;
  return (
    <FailedState
      title="Couldn't open this hall"
      message={failure}
      onRetry={() => dispatch(retryReading())}
    />
  );
}
