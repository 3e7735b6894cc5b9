import { ListSource } from '@/components/AddMany/ListSource';
import { ReviewList } from '@/components/AddMany/ReviewList';
import { Button } from '@/components/ui/Button';
import { LoadingState, ProgressState } from '@/components/ui/ListState';
import { Notice } from '@/components/ui/Notice';
import { Pinned, Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useTapShield } from '@/contexts/TapShieldContext';
import { useAddMany } from '@/hooks/capture/useAddMany';
import { counted, isBlank } from '@/rules/text';
import { selectListSource } from '@/store/listSource.slice';
import { selectReview } from '@/store/review.selectors';
import { reviewList } from '@/store/review.thunks';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';
import type { ScreenProps } from '@/types/routes';

export function AddManyScreen({ navigation }: ScreenProps<'AddMany'>) {
  const dispatch = useAppDispatch();
  const { add, leave } = useAddMany();
  const source = useAppSelector(selectListSource);
  const { stage, progress, failure } = useAppSelector(({ review }) => review);
  const count = useAppSelector(selectReview).selected.length;
  useTapShield(stage);

  return (
    <Screen>
      <TopBar title="Add many" leave={stage === 'adding' ? 'Back' : 'Cancel'} onLeave={leave}>
        {stage === 'source' && (
          <Button
            label="Review"
            shape="pill"
            disabled={isBlank(source)}
            onPress={() => dispatch(reviewList(source))}
          />
        )}
        {stage === 'review' && (
          <Button
            label={`Add ${count.toLocaleString('en-US')}`}
            icon="checkmark"
            shape="pill"
            disabled={count === 0}
            onPress={add}
          />
        )}
      </TopBar>
      {failure !== null && (
        <Pinned>
          <Notice tone="failure" message={failure} />
        </Pinned>
      )}
      {stage === 'source' && <ListSource source={source} />}
      {stage === 'reading' && <LoadingState />}
      {stage === 'review' && (
        <ReviewList onEdit={(rowId) => navigation.navigate('ReviewRow', { rowId })} />
      )}
      {stage === 'adding' && (
        <ProgressState
          title={`Adding ${counted(progress.total, 'quote')}`}
          message={`${counted(progress.done, 'quote')} so far.`}
          icon="list-outline"
          fraction={progress.done / Math.max(progress.total, 1)}
        />
      )}
    </Screen>
  );
}
