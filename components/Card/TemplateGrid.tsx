import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { QuoteContent } from '@/types/quote';
import type { Template } from '@/types/template';

import { NewTemplateTile } from './NewTemplateTile';
import { gridFor, useStyles } from './TemplateGrid.styles';
import { TemplateTile } from './TemplateTile';

/** With more, New template leaves the end of the grid for a bar that is always in reach. */
const FEW_TEMPLATES = 5;
const NEW_TEMPLATE = { id: 'new-template' };

interface TemplateGridProps {
  templates: readonly Template[];
  quote: QuoteContent;
  /** Brought into view each time it is saved. */
  shownId: string | undefined;
  isManaging?: boolean;
  onChoose(template: Template): void;
  /** Left out until every template is there, so that its tile doesn't move under a finger. */
  onNew?(): void;
}

export function TemplateGrid({
  templates,
  quote,
  shownId,
  isManaging,
  onChoose,
  onNew,
}: TemplateGridProps) {
  const styles = useStyles();
  const [size, onLayout] = useMeasuredSize();
  const grid = size && gridFor(size);
  const list = useRef<FlashListRef<Template | typeof NEW_TEMPLATE>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const areFew = templates.length <= FEW_TEMPLATES;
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
          data={onNew && areFew ? [...templates, NEW_TEMPLATE] : templates}
          numColumns={grid.columns}
          // A tile waiting to be reused would keep its decoded card.
          maxItemsInRecyclePool={0}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.content}
          renderItem={({ item }) =>
            'layers' in item ? (
              <TemplateTile
                template={item}
                quote={quote}
                width={grid.cardWidth}
                isManaging={isManaging}
                onChoose={onChoose}
              />
            ) : (
              <NewTemplateTile width={grid.cardWidth} onPress={() => onNew?.()} />
            )
          }
        />
      )}
      {onNew && !areFew && (
        <View style={styles.dock}>
          <NewTemplateTile onPress={onNew} />
        </View>
      )}
    </View>
  );
}
