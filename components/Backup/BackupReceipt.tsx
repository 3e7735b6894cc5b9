import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/ListState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SavedBackup } from '@/store/backup.thunks';

import { useStyles } from './BackupReceipt.styles';
import { LeftOutNotice } from './LeftOutNotice';

const TITLE = 'Backup saved';

export function BackupReceipt({ name, leftOut, onDone }: SavedBackup & { onDone(): void }) {
  const styles = useStyles();
  useAnnouncement(TITLE);
  return (
    <EmptyState icon="checkmark-circle" title={TITLE} message={name}>
      <View style={styles.line}>
        <LeftOutNotice leftOut={leftOut} />
      </View>
      <Button label="Done" shape="pill" onPress={onDone} />
    </EmptyState>
  );
}
