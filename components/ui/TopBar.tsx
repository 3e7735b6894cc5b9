import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TIGHT_SCALE } from '@/design';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useStyles } from './TopBar.styles';

interface TopBarProps {
  title: string;
  /** `Cancel` is for a screen that holds work of its own. */
  leave?: 'Back' | 'Cancel';
  onLeave(): void;
  /** Actions at the far end. */
  children?: ReactNode;
}

export function TopBar({ title, leave = 'Back', onLeave, children }: TopBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <IconButton
        label={leave}
        icon={leave === 'Back' ? 'chevron-back' : 'close'}
        onPress={onLeave}
      />
      <Text
        role="heading"
        variant="title"
        maxScale={TIGHT_SCALE}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
