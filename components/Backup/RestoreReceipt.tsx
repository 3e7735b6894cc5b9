import { Button } from '@/components/ui/Button';
import { usePlace } from '@/contexts/PlaceContext';
import { changesNothing } from '@/rules/backup';
import { formatDay } from '@/rules/days';
import type { BackupSurvey } from '@/types/backup';

import { Receipt } from './Receipt';

const NEW_PHONE_ADVICE =
  "If a chat's hall is still empty, as on a new phone, open Halls from that chat and bring its old quotes over.";

interface RestoreReceiptProps {
  survey: BackupSurvey;
  onSeeHalls(): void;
}

export function RestoreReceipt({ survey, onSeeHalls }: RestoreReceiptProps) {
  const isInChat = usePlace().conversationId !== null;
  const wasHere = changesNothing(survey);
  const outcome = `The backup of ${formatDay(survey.madeOn)} is ${wasHere ? 'already' : 'now'} on this phone.`;
  return (
    <Receipt
      title={wasHere ? 'Nothing to restore' : 'Restored'}
      message={isInChat ? `${outcome} ${NEW_PHONE_ADVICE}` : outcome}
      leftOut={survey.leftOut}
    >
      <Button label="See halls" shape="pill" onPress={onSeeHalls} />
    </Receipt>
  );
}
