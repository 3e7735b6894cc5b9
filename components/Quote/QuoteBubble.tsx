import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { TypeVariant } from '@/design';
import { useDisplayFont } from '@/hooks/useDisplayFont';

import { alignedToScript } from './alignedToScript';
import { useStyles } from './QuoteBubble.styles';

export const BUBBLE_FONT = 'playfair-display';

/** The longer the quote the smaller its type, so that the actions under it stay in sight. */
function variantFor({ length }: string): TypeVariant {
  if (length > 240) return 'lead';
  return length > 120 ? 'heading' : 'display';
}

export function QuoteBubble({ text, isExcerpt }: { text: string; isExcerpt?: boolean }) {
  const styles = useStyles();
  const fontFamily = useDisplayFont(BUBBLE_FONT);
  return (
    <View style={[styles.bubble, isExcerpt && styles.excerpt]}>
      <Text
        selectable={!isExcerpt}
        numberOfLines={isExcerpt ? 2 : undefined}
        variant={isExcerpt ? 'body' : variantFor(text)}
        fontFamily={fontFamily}
        style={alignedToScript(text)}
      >
        {text}
      </Text>
    </View>
  );
}
