import { View } from 'react-native';

import { stopsOf } from '@/rules/studio/colors';
import type { Fill } from '@/types/template';

import { useStyles } from './Dab.styles';
import { Ramp } from './Ramp';

/** A sample of a fill. */
export function Dab({ fill, size = 'sm' }: { fill: Fill; size?: 'sm' | 'lg' }) {
  const styles = useStyles();
  return (
    <View style={[styles.dab, styles[size]]}>
      <Ramp stops={stopsOf(fill)} style={styles.paint} />
    </View>
  );
}
