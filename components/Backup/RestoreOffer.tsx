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
      message="The file is in good order. It holds:"
      failure={failure}
      action={<Button label="Restore" icon="refresh" onPress={onRestore} />}
    >
      <TallyList held={survey.held} survey={survey} />
      <LeftOutNotice leftOut={survey.leftOut} />
      <Text variant="caption" color="secondary">
        Nothing is deleted. Newer edits, hall names and settings on this phone stay as they are.
        Anything you have deleted since the backup comes back.
      </Text>
    </Statement>
  );
}
