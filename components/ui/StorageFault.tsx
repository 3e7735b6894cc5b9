import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { retryReading } from '@/store/hall.thunks';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';

interface StorageFaultProps {
  sliceName: string;
  /** What the slice holds, as in "your settings". */
  subject: string;
}

/** Says what is wrong with the stored copy of a persisted slice, if anything is. */
export function StorageFault({ sliceName, subject }: StorageFaultProps) {
  const dispatch = useAppDispatch();
  const fault = useAppSelector(({ faults }) => faults[sliceName]);
  if (!fault) return null;

  const messages = {
    unread: `Couldn't read ${subject}.`,
    damaged: `The stored copy of ${subject} is damaged, so it was set aside.`,
    unsaved: `Changes to ${subject} will last only until Quipsake closes.`,
  };
  return (
    <Notice message={messages[fault]}>
      {fault === 'unread' && <TextButton label="Retry" onPress={() => dispatch(retryReading())} />}
    </Notice>
  );
}
