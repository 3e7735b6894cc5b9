import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/contexts/HostContext';
import { TIGHT_SCALE } from '@/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { NARROWEST_MESSAGE, useStyles } from './Notice.styles';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: 'note' | 'failure';
  /** A `TextButton` that acts on the message. */
  children?: ReactNode;
}

/** A message that stays, beside what it is about. */
export function Notice({ message, tone = 'note', children }: NoticeProps) {
  const styles = useStyles();
  const flexBasis = useTextScale() > TIGHT_SCALE ? '100%' : NARROWEST_MESSAGE;
  const isFailure = tone === 'failure';
  useAnnouncement(message);

  return (
    <View style={[styles.notice, styles[tone]]}>
      <View role={isFailure ? 'alert' : 'status'} style={[styles.message, { flexBasis }]}>
        <Icon
          name={isFailure ? 'alert-circle' : 'information-circle-outline'}
          color={isFailure ? 'danger' : 'accentText'}
        />
        <Text variant="caption" style={styles.words}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
