import { RestoreOffer } from '@/components/Backup/RestoreOffer';
import { RestoreReceipt } from '@/components/Backup/RestoreReceipt';
import { RestoreRefusal } from '@/components/Backup/RestoreRefusal';
import { Button } from '@/components/ui/Button';
import { EmptyState, ProgressState } from '@/components/ui/ListState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useRestore } from '@/hooks/backup/useRestore';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/types/routes';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const goBack = useGoBack();
  const { step, fraction, choose, isChoosing, restore, isRestoring } = useRestore();

  // Halls expects the Hall under it: opening the current hall from there goes back.
  function seeHalls() {
    navigation.reset({ index: 1, routes: [{ name: 'Hall' }, { name: 'Halls' }] });
  }

  const chooser = (
    <Button label="Choose a file" shape="pill" isBusy={isChoosing} onPress={choose} />
  );

  function body() {
    if (fraction !== null) {
      const title = isRestoring ? 'Restoring' : 'Checking the file';
      return <ProgressState title={title} icon="refresh-outline" fraction={fraction} />;
    }
    switch (step.name) {
      case 'choosing':
        return (
          <EmptyState
            icon="refresh-outline"
            title="Bring your quotes back"
            message="Choose a Quipsake backup. You'll see what it holds before anything is added, and nothing is deleted."
          >
            {chooser}
          </EmptyState>
        );
      case 'refused':
        return <RestoreRefusal cause={step.cause}>{chooser}</RestoreRefusal>;
      case 'checked':
        return (
          <RestoreOffer
            survey={step.survey}
            failure={step.failure}
            onRestore={() => restore(step.file, step.survey)}
          />
        );
      case 'restored':
        return <RestoreReceipt survey={step.survey} onSeeHalls={seeHalls} />;
    }
  }

  return (
    <Screen>
      <TopBar title="Restore" leave={fraction === null ? 'Back' : 'Cancel'} onLeave={goBack} />
      {body()}
    </Screen>
  );
}
