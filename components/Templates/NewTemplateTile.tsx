import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIGHT_SCALE } from '@/design';

import { useStyles } from './NewTemplateTile.styles';

/** Docked under a grid of templates, so that it is in reach however many there are. */
export function NewTemplateTile({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  return (
    <View style={styles.dock}>
      <View style={styles.margins}>
        <Touchable aria-label="New template" onPress={() => onPress()} style={styles.tile}>
          <Icon name="add" size="lg" color="accentText" />
          <Text variant="strong" color="accentText" maxScale={TIGHT_SCALE}>
            New template
          </Text>
        </Touchable>
      </View>
    </View>
  );
}
