import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { useStyles } from './Statement.styles';

interface StatementProps {
  title: string;
  message: string;
  children: ReactNode;
  action: ReactNode;
  /** Why the action last failed. */
  failure?: string | null;
}

/** A heading and its details, over one action that stays in reach. */
export function Statement({ title, message, children, action, failure }: StatementProps) {
  const styles = useStyles();
  // The title would otherwise speak over the failure.
  useAnnouncement(failure ?? title);
  return (
    <>
      <ScreenBody tabIndex={0}>
        {failure ? <Notice tone="failure" message={failure} /> : null}
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </View>
        {children}
      </ScreenBody>
      <View style={styles.footer}>{action}</View>
    </>
  );
}
