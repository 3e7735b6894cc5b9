import { BackupOffer } from '@/components/Backup/BackupOffer';
import { Receipt } from '@/components/Backup/Receipt';
import { Button } from '@/components/ui/Button';
import { ProgressState } from '@/components/ui/ListState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useBackup } from '@/hooks/backup/useBackup';
import { useGoBack } from '@/hooks/useGoBack';

export function BackupScreen() {
  const goBack = useGoBack();
  const { save, isSaving, fraction, saved, failure } = useBackup();

  function body() {
    if (saved) {
      return (
        <Receipt title="Backup saved" message={saved.name} leftOut={saved.leftOut}>
          <Button label="Done" shape="pill" onPress={goBack} />
        </Receipt>
      );
    }
    if (fraction === null)
      return <BackupOffer onSave={save} isSaving={isSaving} failure={failure} />;
    return <ProgressState title="Backing up" icon="archive-outline" fraction={fraction} />;
  }

  return (
    <Screen>
      <TopBar title="Back up" leave={fraction === null ? 'Back' : 'Cancel'} onLeave={goBack} />
      {body()}
    </Screen>
  );
}
