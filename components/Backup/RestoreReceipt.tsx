import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { usePlace } from '@/contexts/PlaceContext';
import { changesNothing } from '@/rules/backup';
import { formatDay } from '@/rules/days';
import type { BackupSurvey } from '@/types/backup';

import { LeftOutNotice } from './LeftOutNotice';
import { Statement } from './Statement';
import { TallyList } from './TallyList';

interface RestoreReceiptProps {
  survey: BackupSurvey;
  onSeeHalls(): void;
}

export function RestoreReceipt({ survey, onSeeHalls }: RestoreReceiptProps) {
  const isInChat = usePlace().conversationId !== null;
  const wasHere = changesNothing(survey);
  return (
    <Statement
      title={wasHere ? 'Nothing to restore' : 'Restored'}
      message={`The backup of ${formatDay(survey.madeOn)} is ${wasHere ? 'already' : 'now'} on this phone.`}
      action={<Button label="See halls" icon="trophy-outline" onPress={onSeeHalls} />}
    >
      <TallyList held={survey.held} survey={survey} />
      <LeftOutNotice leftOut={survey.leftOut} />
      {isInChat && (
        <Text variant="caption" color="secondary">
          On a new phone, each chat starts with a new hall. Open Halls from that chat, find its old
          hall, and choose “Bring its quotes here”.
        </Text>
      )}
    </Statement>
  );
}
