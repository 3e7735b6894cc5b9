import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/rules/days';
import type { BackupSurvey } from '@/types/backup';

import { LeftOutNotice } from './LeftOutNotice';
import { Statement } from './Statement';
import { TallyList } from './TallyList';

interface RestoreOfferProps {
  survey: BackupSurvey;
  failure?: string;
  onRestore(): void;
}

export function RestoreOffer({ survey, failure, onRestore }: RestoreOfferProps) {
  return (
    <Statement
      title={`Backup of ${formatDay(survey.madeOn)}`}
      message="Restoring adds to what is on this phone, and deletes nothing."
      failure={failure}
      action={<Button label="Restore" icon="refresh" onPress={onRestore} />}
    >
      <LeftOutNotice leftOut={survey.leftOut} />
      <TallyList held={survey.held} survey={survey} />
      <Text variant="caption" color="secondary">
        Your newer edits, hall names and settings stay as they are. Anything you have deleted since
        the backup comes back.
      </Text>
    </Statement>
  );
}
