import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { CALENDAR_VIEWS, type CalendarView } from '@/rules/calendar';
import { dayBefore, toDate, toDay } from '@/rules/days';
import type { Day } from '@/types/quote';

import { CalendarCell } from './CalendarCell';
import { useStyles } from './DayPicker.styles';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

interface DayPickerProps {
  chosen: Day;
  /** Nothing after it can be chosen. */
  currentDay: Day;
  onChoose(day: Day): void;
}

/** A month of days. Its title opens the years, and a year its months. */
export function DayPicker({ chosen, currentDay, onChoose }: DayPickerProps) {
  const styles = useStyles();
  const [view, setView] = useState<CalendarView>('days');
  const [month, setMonth] = useState(startOfMonth(toDate(chosen)));
  const { rowsOf, titleOf, cellPattern, namePattern, pageName, monthsInPage, opens } =
    CALENDAR_VIEWS[view];
  const rows = rowsOf(month);
  const now = toDate(currentDay);
  const nameOf = (date: Date) => format(date, namePattern);
  const reachesNow = rows
    .flat()
    .some((date) => date !== null && (date > now || nameOf(date) === nameOf(now)));

  const turn = (pages: number) =>
    setMonth(min([addMonths(month, pages * monthsInPage), startOfMonth(now)]));

  function choose(date: Date) {
    if (!opens) return onChoose(toDay(date));
    setMonth(date);
    setView(opens);
  }

  return (
    <View>
      <ChipRow>
        <Chip label="Today" isOn={chosen === currentDay} onPress={() => onChoose(currentDay)} />
        <Chip
          label="Yesterday"
          isOn={chosen === dayBefore(currentDay)}
          onPress={() => onChoose(dayBefore(currentDay))}
        />
      </ChipRow>
      <View style={styles.heading}>
        <TextButton
          label={titleOf(month)}
          variant="strong"
          icon={view === 'years' ? 'chevron-up' : 'chevron-down'}
          onPress={() => setView(view === 'years' ? 'days' : 'years')}
        />
        <View style={styles.row}>
          <IconButton
            label={`Previous ${pageName}`}
            icon="chevron-back"
            size="md"
            onPress={() => turn(-1)}
          />
          <IconButton
            label={`Next ${pageName}`}
            icon="chevron-forward"
            size="md"
            disabled={reachesNow}
            onPress={() => turn(1)}
          />
        </View>
      </View>
      <View style={styles.grid}>
        {view === 'days' && (
          <View aria-hidden style={styles.row}>
            {WEEKDAYS.map((weekday) => (
              <Text key={weekday} variant="micro" color="secondary" centered style={styles.slot}>
                {weekday}
              </Text>
            ))}
          </View>
        )}
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={[styles.row, styles.slot]}>
            {row.map((date, index) => (
              <View key={index} style={styles.slot}>
                {date && (
                  <CalendarCell
                    label={format(date, cellPattern)}
                    name={nameOf(date)}
                    isChosen={nameOf(date) === nameOf(toDate(chosen))}
                    isCurrent={nameOf(date) === nameOf(now)}
                    disabled={date > now}
                    onPress={() => choose(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
