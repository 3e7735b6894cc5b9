import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { describeChange } from '@/rules/backup';
import { counted } from '@/rules/text';
import type { BackupSurvey, Tally } from '@/types/backup';

import { useStyles } from './TallyList.styles';

const KINDS: { kind: keyof Tally; noun: string; icon: IconName }[] = [
  { kind: 'halls', noun: 'hall', icon: 'trophy-outline' },
  { kind: 'quotes', noun: 'quote', icon: 'chatbubble-outline' },
  { kind: 'templates', noun: 'template', icon: 'color-palette-outline' },
  { kind: 'photos', noun: 'photo', icon: 'image-outline' },
];

/** An empty `change` means that this phone has it all. */
function TallyRow({ icon, label, change }: { icon: IconName; label: string; change?: string }) {
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={styles.row}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {change !== undefined && (
          <Text variant={change ? 'label' : 'caption'} color={change ? 'accentText' : 'secondary'}>
            {change || 'Already here'}
          </Text>
        )}
      </View>
    </View>
  );
}

/** What a backup holds and, given a survey, how much of it is new to this phone. */
export function TallyList({ held, survey }: { held: Tally; survey?: BackupSurvey }) {
  return (
    <RowGroup role="list">
      {KINDS.filter(({ kind }) => held[kind] > 0).map(({ kind, noun, icon }) => (
        <TallyRow
          key={kind}
          icon={icon}
          label={counted(held[kind], noun)}
          change={survey && describeChange(survey.added[kind], survey.updated[kind])}
        />
      ))}
      {(!survey || survey.takesSettings) && (
        <TallyRow icon="settings-outline" label="Settings" change={survey && 'New'} />
      )}
    </RowGroup>
  );
}
