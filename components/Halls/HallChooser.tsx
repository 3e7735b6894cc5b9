import { FailedState, LoadingState } from '@/components/ui/ListState';
import { RadioRow, Row } from '@/components/ui/Row';
import { useSheet } from '@/contexts/SheetContext';
import { useHallActions } from '@/hooks/hall/useHallActions';
import { useHalls } from '@/hooks/hall/useHalls';
import { explainUnread } from '@/rules/failure';
import type { HallChoice } from '@/types/hall';

interface HallChooserProps {
  chosenId: string;
  /** Called only for a hall other than the chosen one. */
  onChoose(hall: HallChoice): void;
}

/** The content of a sheet that picks a hall, or makes a new one. */
export function HallChooser({ chosenId, onChoose }: HallChooserProps) {
  const sheet = useSheet();
  const [halls, reload] = useHalls();
  const { create } = useHallActions();

  async function choose(pick: () => Promise<HallChoice | undefined> | HallChoice) {
    sheet.close();
    const hall = await pick();
    if (hall && hall.id !== chosenId) onChoose(hall);
  }

  if (halls.status === 'loading') return <LoadingState />;
  if (halls.status === 'failed') {
    return (
      <FailedState
        title="Couldn't list your halls"
        message={explainUnread(halls.error)}
        onRetry={reload}
      />
    );
  }
  return (
    <>
      {halls.value.map((hall) => (
        <RadioRow
          key={hall.id}
          label={hall.label}
          detail={hall.detail}
          isChosen={hall.id === chosenId}
          onPress={() => choose(() => hall)}
        />
      ))}
      <Row label="New hall" icon="add" onPress={() => choose(create)} />
    </>
  );
}
