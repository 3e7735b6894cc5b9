import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIGHT_SCALE } from '@/design';

import { useStyles } from './NewTemplateTile.styles';

/** The outline of a card of this width or, given none, a bar. */
export function NewTemplateTile({ width, onPress }: { width?: number; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="New template"
      onPress={() => onPress()}
      style={[styles.outline, width ? [styles.card, { width }] : styles.bar]}
    >
      <Icon name="add" size="lg" color="accentText" />
      <Text variant="strong" color="accentText" maxScale={TIGHT_SCALE} centered>
        New template
      </Text>
    </Touchable>
  );
}
