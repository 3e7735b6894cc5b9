import { View } from 'react-native';

import { EmptyState } from '@/components/ui/ListState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { counted } from '@/rules/text';

import { useStyles } from './AddingProgress.styles';

export function AddingProgress({ done, total }: { done: number; total: number }) {
  const styles = useStyles();
  return (
    <EmptyState
      title={`Adding ${counted(total, 'quote')}`}
      message={`${counted(done, 'quote')} so far`}
    >
      <View style={styles.bar}>
        <ProgressBar label="Adding quotes" fraction={done / Math.max(total, 1)} />
      </View>
    </EmptyState>
  );
}
