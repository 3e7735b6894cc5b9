import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import type { ToastRequest } from '@/contexts/ToastContext';
import { motion } from '@/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';
import { useStyles } from './Toast.styles';

const SHOWN_MS = { success: 2500, failure: 5000 };

export function Toast({ message, tone, dismiss }: ToastRequest) {
  const styles = useStyles();
  const isFailure = tone === 'failure';
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(dismiss, SHOWN_MS[tone]);
    return () => clearTimeout(timer);
  }, [dismiss, tone]);

  return (
    <View style={styles.lane}>
      <Animated.View
        role={isFailure ? 'alert' : 'status'}
        entering={FadeInUp.duration(motion.quick)}
        style={styles.toast}
      >
        <Icon name={isFailure ? 'alert-circle' : 'checkmark-circle'} color="onInverse" />
        <Text variant="strong" color="onInverse" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}
