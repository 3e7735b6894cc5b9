import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIGHT_SCALE } from '@/design';
import { formatDay } from '@/rules/days';
import { isAside } from '@/rules/paste/review';
import { rowChosen } from '@/store/review.slice';
import { useAppDispatch } from '@/store/store.hooks';
import type { JudgedRow } from '@/types/paste';

import { useStyles } from './ReviewItem.styles';

// More than four lines can show. A row may hold a megabyte, all of which would be laid out.
const SHOWN_UNITS = 1000;

interface ReviewItemProps extends JudgedRow {
  onEdit(rowId: string): void;
}

// The list builds each row's element outside the compiler's reach.
export const ReviewItem = memo(function ReviewItem({
  row,
  cause,
  isSelected,
  wasAdded,
  onEdit,
}: ReviewItemProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const text = row.text.slice(0, SHOWN_UNITS);
  const ink = isSelected ? 'text' : 'secondary';
  const needsFix = cause === row.problem || (cause === row.doubt?.cause && !isAside(row));
  const causeInk = needsFix ? 'danger' : 'secondary';
  const edit = () => onEdit(row.id);
  const toggle = () => dispatch(rowChosen({ id: row.id, choice: !isSelected }));

  return (
    <View role="article" style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        role="checkbox"
        aria-label={text || 'Empty row'}
        aria-checked={isSelected}
        disabled={wasAdded}
        onPress={row.problem ? edit : toggle}
        style={styles.box}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size="lg"
          color={isSelected ? 'accent' : 'outline'}
        />
      </Touchable>
      <Touchable
        accessibilityHint="Edits this row"
        disabled={wasAdded}
        onPress={edit}
        style={styles.words}
      >
        <View style={styles.line}>
          <Text variant="strong" color={ink} numberOfLines={1} style={styles.grows}>
            {row.speakerName.slice(0, SHOWN_UNITS) || 'No speaker'}
          </Text>
          <Text variant="caption" color="secondary" maxScale={TIGHT_SCALE}>
            {row.saidOn ? formatDay(row.saidOn) : 'Today'}
          </Text>
          <Icon name="chevron-forward" size="sm" color="secondary" />
        </View>
        {text !== '' && (
          <Text color={ink} numberOfLines={4}>
            {text}
          </Text>
        )}
        {cause !== null && (
          <View style={[styles.line, styles.cause]}>
            <Icon
              name={needsFix ? 'alert-circle' : 'information-circle-outline'}
              size="sm"
              color={causeInk}
            />
            <Text variant="label" color={causeInk} numberOfLines={3} style={styles.grows}>
              {cause}
            </Text>
          </View>
        )}
      </Touchable>
    </View>
  );
});
