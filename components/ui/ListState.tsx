import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import quoteMark from '@/assets/images/quote-mark.png';
import { motion, useTheme } from '@/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSingleRun } from '@/hooks/useSingleRun';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useStyles } from './ListState.styles';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Quipsake's quotation mark when left out. */
  icon?: IconName;
  role?: 'alert';
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, role, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
      <View aria-hidden style={styles.bubble}>
        {icon ? (
          <Icon name={icon} size="xl" color="accent" />
        ) : (
          <Image source={quoteMark} accessibilityLabel="" style={styles.mark} />
        )}
      </View>
      <View role={role} style={styles.words}>
        <Text variant="title" centered>
          {title}
        </Text>
        <Text variant="caption" color="secondary" centered>
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

interface FailedStateProps {
  title: string;
  message: string;
  onRetry(): unknown;
}

export function FailedState({ title, message, onRetry }: FailedStateProps) {
  const [retry, isRetrying] = useSingleRun(async () => onRetry());
  useAnnouncement(title);
  return (
    <EmptyState role="alert" icon="alert-circle-outline" title={title} message={message}>
      <Button
        label="Retry"
        icon="refresh"
        tone="outlined"
        shape="pill"
        isBusy={isRetrying}
        onPress={retry}
      />
    </EmptyState>
  );
}

/** Fades in late, so that a quick load shows no spinner at all. */
export function LoadingState() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.delay(motion.move)} style={styles.centered}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
    </Animated.View>
  );
}
