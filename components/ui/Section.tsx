import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './Section.styles';
import { Text } from './Text';

/** A field or a group of rows under its label. */
export function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={useStyles().section}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
    </View>
  );
}
