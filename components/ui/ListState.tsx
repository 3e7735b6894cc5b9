import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import quoteMark from '@/assets/images/quote-mark.png';
import { useTextScale } from '@/contexts/HostContext';
import { useTapShield } from '@/contexts/TapShieldContext';
import { motion, useTheme } from '@/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useSingleRun } from '@/hooks/useSingleRun';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useStyles } from './ListState.styles';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** At the usual text size. With less height, the words take the picture's place. */
const ROOM_FOR_PICTURE = 200;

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
  useTapShield();
  const textScale = useTextScale();
  const [room, onLayout] = useMeasuredSize();
  const showsPicture = !room || room.height >= ROOM_FOR_PICTURE * textScale;

  return (
    <ScrollView
      onLayout={onLayout}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.centered}
    >
      {showsPicture && (
        <View aria-hidden style={styles.bubble}>
          {icon ? (
            <Icon name={icon} size="xl" color="accent" />
          ) : (
            <Image source={quoteMark} accessibilityLabel="" style={styles.mark} />
          )}
        </View>
      )}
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

interface ProgressStateProps {
  title: string;
  message?: string;
  icon: IconName;
  fraction: number;
}

export function ProgressState({
  title,
  message = 'Stay on this screen until it finishes.',
  icon,
  fraction,
}: ProgressStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <ProgressBar label={title} fraction={fraction} />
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
