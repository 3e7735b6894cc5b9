import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIGHT_SCALE } from '@/design';

import { ACTION_WIDTH, useStyles } from './SwipeActions.styles';

export interface SwipeAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface SwipeActionsProps {
  /** The list reuses rows, so one that is given another item closes. */
  itemId: string;
  actions: readonly SwipeAction[];
  /** While the row is open, the end of the swipe or the tap that closes it must not also press it. */
  children(isOpen: boolean): ReactNode;
}

export function SwipeActions({ itemId, actions, children }: SwipeActionsProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  if (openId !== null && openId !== itemId) setOpenId(null);
  const isOpen = openId === itemId;
  const close = () => swipeable.current?.close();

  useEffect(() => swipeable.current?.reset(), [itemId]);

  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isOpen &&
        actions.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            onPress={() => {
              close();
              onPress();
            }}
            style={[styles.action, isDestructive && styles.destructive]}
          >
            <Icon name={icon} color={isDestructive ? 'onDanger' : 'text'} />
            <Text
              variant="label"
              color={isDestructive ? 'onDanger' : 'text'}
              maxScale={TIGHT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpenId(itemId)}
      onSwipeableClose={() => setOpenId(null)}
    >
      {children(isOpen)}
    </Swipeable>
  );
}
