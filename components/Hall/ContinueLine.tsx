import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIGHT_SCALE } from '@/design';

import { useStyles } from './ContinueLine.styles';

export function ContinueLine({ description, onPress }: { description: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.line}>
      <Icon name="create-outline" color="accentText" />
      <Text
        variant="strong"
        color="accentText"
        maxScale={TIGHT_SCALE}
        numberOfLines={1}
        style={styles.words}
      >
        Continue {description}
      </Text>
      <Icon name="chevron-forward" color="accentText" />
    </Touchable>
  );
}
