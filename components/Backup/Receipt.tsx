import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/ListState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { LeftOut } from '@/types/backup';

import { LeftOutNotice } from './LeftOutNotice';
import { useStyles } from './Receipt.styles';

interface ReceiptProps {
  title: string;
  message: string;
  leftOut: LeftOut;
  /** What to do next. */
  children: ReactNode;
}

export function Receipt({ title, message, leftOut, children }: ReceiptProps) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <EmptyState icon="checkmark-circle" title={title} message={message}>
      <View style={styles.line}>
        <LeftOutNotice leftOut={leftOut} />
      </View>
      {children}
    </EmptyState>
  );
}
