import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { today } from '@/rules/days';
import { selectReview } from '@/store/review.selectors';
import { rowsJoined } from '@/store/review.slice';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';

import { ReviewHeader } from './ReviewHeader';
import { ReviewItem } from './ReviewItem';
import { useStyles } from './ReviewList.styles';

// Left on, the list would scroll after its first visible row when the filter changes.
const NO_ANCHORING = { disabled: true };

export function ReviewList({ onEdit }: { onEdit(rowId: string): void }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { all, flagged, joinable } = useAppSelector(selectReview);
  const [wantsFlagged, setWantsFlagged] = useState(false);
  const showsFlagged = wantsFlagged && flagged.length > 0;

  return (
    <View style={styles.column}>
      <FlashList
        data={showsFlagged ? flagged : all}
        keyExtractor={({ row }) => row.id}
        renderItem={({ item }) => <ReviewItem {...item} onEdit={onEdit} />}
        ListHeaderComponent={
          <ReviewHeader showsFlagged={showsFlagged} onShowFlagged={setWantsFlagged} />
        }
        maintainVisibleContentPosition={NO_ANCHORING}
      />
      {joinable && (
        <Button
          label="Keep as one quote"
          icon="link-outline"
          tone="outlined"
          onPress={() => dispatch(rowsJoined({ parts: joinable, today: today() }))}
          style={styles.docked}
        />
      )}
    </View>
  );
}
