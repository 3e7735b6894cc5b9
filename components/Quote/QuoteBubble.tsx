import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useDisplayFont } from '@/hooks/useDisplayFont';

import { useStyles } from './QuoteBubble.styles';

const LONG_TEXT = 120;

export function QuoteBubble({ text }: { text: string }) {
  const styles = useStyles();
  const fontFamily = useDisplayFont('playfair-display');
  return (
    <View style={styles.bubble}>
      <Text
        selectable
        variant={text.length > LONG_TEXT ? 'heading' : 'display'}
        fontFamily={fontFamily}
      >
        {text}
      </Text>
    </View>
  );
}
