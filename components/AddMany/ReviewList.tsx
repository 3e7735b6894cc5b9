import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { HeldWhileCovered } from '@/components/ui/HeldWhileCovered';
import { selectReview } from '@/store/review.selectors';
import { useAppSelector } from '@/store/store.hooks';

import { JoinButton } from './JoinButton';
import { ReviewHeader } from './ReviewHeader';
import { ReviewItem } from './ReviewItem';
import { useStyles } from './ReviewList.styles';

// Left on, the list would scroll after its first visible row when the filter changes.
const NO_ANCHORING = { disabled: true };

export function ReviewList({ onEdit }: { onEdit(rowId: string): void }) {
  const styles = useStyles();
  const { all, flagged } = useAppSelector(selectReview);
  const [wantsFlagged, setWantsFlagged] = useState(false);
  const showsFlagged = wantsFlagged && flagged.length > 0;

  return (
    <View style={styles.column}>
      <HeldWhileCovered>
        <FlashList
          data={showsFlagged ? flagged : all}
          keyExtractor={({ row }) => row.id}
          renderItem={({ item }) => <ReviewItem {...item} onEdit={onEdit} />}
          ListHeaderComponent={
            <ReviewHeader showsFlagged={showsFlagged} onShowFlagged={setWantsFlagged} />
          }
          ListFooterComponent={JoinButton}
          maintainVisibleContentPosition={NO_ANCHORING}
        />
      </HeldWhileCovered>
    </View>
  );
}
