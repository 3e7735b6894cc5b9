import { View } from 'react-native';

import { SortSwitch } from '@/components/Hall/SortSwitch';
import { Colophon } from '@/components/Settings/Colophon';
import { LinkRow, RadioRow, RowGroup } from '@/components/ui/Row';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StorageFault } from '@/components/ui/StorageFault';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useGoBack } from '@/hooks/useGoBack';
import { cite } from '@/rules/citation';
import { today } from '@/rules/days';
import { selectSettings, settingsChanged } from '@/store/settings.slice';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';
import { useStyles } from '@/styles/settings.styles';
import type { ScreenProps } from '@/types/routes';

const CITATION_STYLES = [
  { citationStyle: 'dash', label: 'Dash' },
  { citationStyle: 'quotes', label: 'Quotes' },
] as const;
const LONGEST_EXAMPLE = 40;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const styles = useStyles();
  const goBack = useGoBack();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const shortQuote = useAppSelector(({ hall }) =>
    hall.quotes.find(({ text }) => text.length <= LONGEST_EXAMPLE),
  );
  const example = shortQuote ?? { text: 'The quote', speakerName: 'Speaker', saidOn: today() };

  return (
    <Screen>
      <TopBar title="Settings" onLeave={goBack} />
      <ScreenBody contentContainerStyle={styles.sections}>
        <StorageFault sliceName="settings" subject="your settings" />
        <Section label="Citation style">
          <RowGroup role="radiogroup" aria-label="Citation style">
            {CITATION_STYLES.map(({ citationStyle, label }) => (
              <RadioRow
                key={citationStyle}
                label={label}
                detail={cite(example, citationStyle)}
                isChosen={citationStyle === settings.citationStyle}
                onPress={() => dispatch(settingsChanged({ citationStyle }))}
              />
            ))}
          </RowGroup>
        </Section>
        <Section label="Hall">
          <RowGroup>
            <View style={styles.switchRow}>
              <Text>Default sort</Text>
              <SortSwitch
                label="Default sort"
                value={settings.defaultSort}
                onChange={(defaultSort) => dispatch(settingsChanged({ defaultSort }))}
              />
            </View>
          </RowGroup>
        </Section>
        <Section label="Your data">
          <RowGroup>
            <LinkRow
              label="Back up to a file"
              icon="archive-outline"
              onPress={() => navigation.navigate('Backup')}
            />
            <LinkRow
              label="Restore from a file"
              icon="refresh-outline"
              onPress={() => navigation.navigate('Restore')}
            />
            <LinkRow
              label="Privacy"
              icon="lock-closed-outline"
              onPress={() => navigation.navigate('Privacy')}
            />
            <LinkRow
              label="Font licenses"
              icon="text-outline"
              onPress={() => navigation.navigate('Licenses')}
            />
          </RowGroup>
        </Section>
        <Colophon />
      </ScreenBody>
    </Screen>
  );
}
