import { DayPicker } from '@/components/DayPicker/DayPicker';
import { useSheet } from '@/contexts/SheetContext';
import { useToday } from '@/hooks/useToday';
import { formatRecentDay } from '@/rules/days';
import type { Day } from '@/types/quote';

import { ChoiceField } from './ChoiceField';

export function DateField({ day, onChange }: { day: Day; onChange(day: Day): void }) {
  const sheet = useSheet();
  const today = useToday();

  function choose(chosen: Day) {
    sheet.close();
    onChange(chosen);
  }

  return (
    <ChoiceField
      label="Date"
      icon="calendar-outline"
      value={formatRecentDay(day, today)}
      onPress={() =>
        sheet.open(
          'When was it said?',
          <DayPicker chosen={day} currentDay={today} onChoose={choose} />,
        )
      }
    />
  );
}
