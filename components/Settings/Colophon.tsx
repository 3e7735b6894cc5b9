import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useDisplayFont } from '@/hooks/useDisplayFont';

export function Colophon() {
  return (
    <View>
      <Text variant="heading" fontFamily={useDisplayFont('playfair-display')} centered>
        Quipsake
      </Text>
      <Text variant="caption" color="secondary" centered>
        No account. No server. No tracking.
      </Text>
    </View>
  );
}
