import { Icon, type IconName } from '@/components/ui/Icon';
import { useStyles as useInputStyles } from '@/components/ui/Input.styles';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { useStyles } from './ChoiceField.styles';

interface ChoiceFieldProps {
  label: string;
  value: string;
  icon: IconName;
  onPress(): void;
}

/** A field whose value is picked in a sheet. */
export function ChoiceField({ label, value, icon, onPress }: ChoiceFieldProps) {
  const styles = useStyles();
  const { frame } = useInputStyles();
  return (
    <Section label={label}>
      <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={frame}>
        <Icon name={icon} color="secondary" />
        <Text numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" color="secondary" />
      </Touchable>
    </Section>
  );
}
