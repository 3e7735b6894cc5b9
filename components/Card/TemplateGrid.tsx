import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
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
  /** Brought into view each time it is saved. */
  shownId: string | undefined;
  /** Each tile says that it opens a menu, and whether it is built in. */
  isManaging?: boolean;
  onChoose(template: Template): void;
}

export function TemplateGrid({
  templates,
  quote,
  shownId,
  isManaging,
  onChoose,
}: TemplateGridProps) {
  const styles = useStyles();
  const [size, onLayout] = useMeasuredSize();
  const grid = size && gridFor(size.width);
  const list = useRef<FlashListRef<Template>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const shown = templates.find(({ id }) => id === shownId);

  useEffect(() => {
    if (shown && isLoaded) list.current?.scrollToItem({ item: shown, viewPosition: 0.5 });
  }, [shown, isLoaded]);

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {grid && (
        <FlashList
          ref={list}
          onLoad={() => setIsLoaded(true)}
          data={templates}
          numColumns={grid.columns}
          // A tile waiting to be reused would keep its decoded card.
          maxItemsInRecyclePool={0}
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
              <View style={styles.caption}>
                <View style={styles.words}>
                  <Text variant="strong" maxScale={TIGHT_SCALE} numberOfLines={2}>
                    {item.name}
                  </Text>
                  {isManaging && item.builtIn && (
                    <Text variant="caption" color="secondary">
                      Built in
                    </Text>
                  )}
                </View>
                {isManaging && <Icon name="ellipsis-horizontal" color="secondary" />}
              </View>
            </Touchable>
          )}
        />
      )}
    </View>
  );
}
