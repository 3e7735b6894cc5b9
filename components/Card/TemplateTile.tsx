import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIGHT_SCALE } from '@/design';
import type { QuoteContent } from '@/types/quote';
import type { Template } from '@/types/template';

import { CardThumbnail } from './CardThumbnail';
import { useStyles } from './TemplateTile.styles';

interface TemplateTileProps {
  template: Template;
  quote: QuoteContent;
  width: number;
  /** Says that it opens a menu, and whether it is built in. */
  isManaging?: boolean;
  onChoose(template: Template): void;
}

export function TemplateTile({ template, quote, width, isManaging, onChoose }: TemplateTileProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={template.name} onPress={() => onChoose(template)} style={styles.tile}>
      <CardThumbnail key={template.id} layers={template.layers} quote={quote} width={width} />
      <View style={styles.caption}>
        <View style={styles.words}>
          <Text variant="strong" maxScale={TIGHT_SCALE} numberOfLines={2}>
            {template.name}
          </Text>
          {isManaging && template.builtIn && (
            <Text variant="caption" color="secondary" maxScale={TIGHT_SCALE}>
              Built in
            </Text>
          )}
        </View>
        {isManaging && <Icon name="ellipsis-horizontal" color="secondary" />}
      </View>
    </Touchable>
  );
}
