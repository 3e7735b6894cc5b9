import { Children, isValidElement, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useStyles } from './Row.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends AccessibilityProps {
  label: string;
  onPress(): void;
  detail?: string;
  icon?: IconName;
  trailing?: ReactNode;
  isDestructive?: boolean;
  isOn?: boolean;
}

export function Row({
  label,
  onPress,
  detail,
  icon,
  trailing,
  isDestructive,
  ...access
}: RowProps) {
  const styles = useStyles();
  const ink = isDestructive ? 'danger' : 'text';
  return (
    <Touchable {...access} onPress={() => onPress()} style={styles.row}>
      {icon && <Icon name={icon} color={ink} />}
      <View style={styles.words}>
        <Text color={ink}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

/** A row that leads somewhere. */
export function LinkRow(props: Omit<RowProps, 'trailing'>) {
  return <Row {...props} trailing={<Icon name="chevron-forward" color="secondary" />} />;
}

export function RadioRow({ isChosen, ...row }: Omit<RowProps, 'trailing'> & { isChosen: boolean }) {
  const mark = (
    <Icon
      name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
      size="lg"
      color={isChosen ? 'accent' : 'outline'}
    />
  );
  return <Row {...row} role="radio" aria-checked={isChosen} trailing={mark} />;
}

/** Rows on one rounded surface, with a line between each two. */
export function RowGroup({ children, ...access }: AccessibilityProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View {...access} style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}
