import { Button } from '@/components/ui/Button';
import { today } from '@/rules/days';
import { selectReview } from '@/store/review.selectors';
import { rowsJoined } from '@/store/review.slice';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';

import { useStyles } from './JoinButton.styles';

export function JoinButton() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { joinable } = useAppSelector(selectReview);
  if (!joinable) return null;

  return (
    <Button
      label="Keep as one quote"
      icon="link-outline"
      tone="outlined"
      shape="pill"
      onPress={() => dispatch(rowsJoined({ parts: joinable, today: today() }))}
      style={styles.button}
    />
  );
}
