import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useDialog } from '@/contexts/DialogContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useHallTitle } from '@/hooks/hall/useHallTitle';
import { withAllChosen } from '@/rules/paste/review';
import { counted } from '@/rules/text';
import { selectListSource } from '@/store/listSource.slice';
import { selectReview } from '@/store/review.selectors';
import { allChosen, orderSwapped, sourceChanged } from '@/store/review.slice';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';

import { useStyles } from './ReviewHeader.styles';

interface ReviewHeaderProps {
  showsFlagged: boolean;
  onShowFlagged(showsFlagged: boolean): void;
}

export function ReviewHeader({ showsFlagged, onShowFlagged }: ReviewHeaderProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const { hallId, conversationId } = usePlace();
  const hallTitle = useHallTitle();
  const source = useAppSelector(selectListSource);
  const { guess, isSwapped, isEdited } = useAppSelector(({ review }) => review);
  const { all, flagged, isAllSelected } = useAppSelector(selectReview);

  async function editSource() {
    const question = {
      title: 'Go back to the text?',
      message: 'Your changes to these rows will be undone.',
      actions: ['Edit text'],
      isDestructive: true,
    };
    if (!isEdited || (await dialog.ask(question))) dispatch(sourceChanged(source));
  }

  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <Text variant="label" color="secondary" style={styles.summary}>
          {counted(all.length, 'row')}
          {hallId !== conversationId && ` for ${hallTitle}`}
        </Text>
        <TextButton label="Edit text" onPress={editSource} />
        <TextButton
          label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={() => dispatch(allChosen(withAllChosen(all, !isAllSelected)))}
        />
      </View>
      {guess && (
        <View style={styles.notice}>
          <Notice
            message={`Dates like ${guess.example} are read ${guess.taken} first${isSwapped ? '' : ', as on this phone'}.`}
          >
            <TextButton
              label={`Read ${guess.other} first`}
              onPress={() => dispatch(orderSwapped())}
            />
          </Notice>
        </View>
      )}
      {flagged.length > 0 && (
        <View style={styles.filters}>
          <Chip label="All" isOn={!showsFlagged} onPress={() => onShowFlagged(false)} />
          <Chip
            label="Needs a look"
            count={flagged.length}
            isOn={showsFlagged}
            onPress={() => onShowFlagged(true)}
          />
        </View>
      )}
    </View>
  );
}
