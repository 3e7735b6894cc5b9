import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import icon from '@/assets/brand/messages-icon.png';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import { useStyles } from './Directions.styles';

interface StepProps {
  action: string;
  hint: string;
  /** A picture of what to look for. */
  children: ReactNode;
}

function Step({ action, hint, children }: StepProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={styles.picture}>{children}</View>
      <View style={styles.words}>
        <Text variant="strong">{action}</Text>
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      </View>
    </View>
  );
}

export function Directions() {
  const styles = useStyles();
  return (
    <RowGroup>
      <Step action="1. Open a chat in Messages" hint="Each one has its own hall.">
        <Icon name="chatbubble" color="accentText" />
      </Step>
      <Step action="2. Tap the plus button" hint="It's beside the message field.">
        <Icon name="add" size="lg" color="accentText" />
      </Step>
      <Step action="3. Choose Quipsake" hint="It may be far down the list.">
        <Image source={icon} accessibilityLabel="" style={styles.picture} />
      </Step>
    </RowGroup>
  );
}
