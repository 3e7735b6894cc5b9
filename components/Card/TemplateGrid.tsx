import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIGHT_SCALE } from '@/design';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { QuoteContent } from '@/types/quote';
import type { Template } from '@/types/template';

import { CardThumbnail } from './CardThumbnail';
import { gridFor, useStyles } from './TemplateGrid.styles';

interface TemplateGridProps {
  templates: readonly Template[];
  quote: QuoteContent;
  onChoose(template: Template): void;
}

export function TemplateGrid({ templates, quote, onChoose }: TemplateGridProps) {
  const styles = useStyles();
  const [size, onLayout] = useMeasuredSize();
  const grid = size && gridFor(size.width);

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {grid && (
        <FlashList
          data={templates}
          numColumns={grid.columns}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => (
            <Touchable aria-label={item.name} onPress={() => onChoose(item)} style={styles.tile}>
              <CardThumbnail
                key={item.id}
                layers={item.layers}
                quote={quote}
                width={grid.cardWidth}
              />
              <Text variant="strong" maxScale={TIGHT_SCALE} numberOfLines={2}>
                {item.name}
              </Text>
            </Touchable>
          )}
        />
      )}
    </View>
  );
}
