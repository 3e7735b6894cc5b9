import { HallChooser } from '@/components/Halls/HallChooser';
import { useSheet } from '@/contexts/SheetContext';
import type { HallChoice } from '@/types/hall';

import { ChoiceField } from './ChoiceField';

export function HallField({
  hall,
  onChange,
}: {
  hall: HallChoice;
  onChange(hall: HallChoice): void;
}) {
  const sheet = useSheet();
  return (
    <ChoiceField
      label="Saving to"
      icon="trophy-outline"
      value={hall.label}
      onPress={() =>
        sheet.open('Choose a hall', <HallChooser chosenId={hall.id} onChoose={onChange} />)
      }
    />
  );
}
