import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './Section.styles';
import { Text } from './Text';

interface SectionProps {
  label: string;
  /** A `TextButton` at the far end of the label's line. */
  action?: ReactNode;
  children: ReactNode;
}

/** A field or a group of rows under its label. */
export function Section({ label, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={[styles.section, action !== undefined && styles.raised]}>
      <View style={action !== undefined && styles.actionLine}>
        <Text variant="label" color="secondary">
          {label}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
