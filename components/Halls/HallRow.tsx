import { View } from 'react-native';

import { QuoteBubble } from '@/components/Quote/QuoteBubble';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSheet } from '@/contexts/SheetContext';
import { TIGHT_SCALE } from '@/design';
import { useHallActions } from '@/hooks/hall/useHallActions';
import type { ListedHall } from '@/hooks/hall/useHalls';

import { useStyles } from './HallRow.styles';

interface HallRowProps {
  hall: ListedHall;
  onOpen(): void;
  onChanged(): void;
  onDeleted(): void;
}

export function HallRow({ hall, onOpen, onChanged, onDeleted }: HallRowProps) {
  const styles = useStyles();
  const sheet = useSheet();
  const { rename, bringHere, remove } = useHallActions();

  const menu = (
    <Menu
      items={[
        { label: 'Open', icon: 'enter-outline', onPress: onOpen },
        { label: 'Rename', icon: 'create-outline', onPress: () => rename(hall).then(onChanged) },
        !hall.isOpen &&
          hall.topQuote !== undefined && {
            label: 'Bring its quotes here',
            icon: 'download-outline',
            onPress: () => bringHere(hall).then(onChanged),
          },
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: async () => ((await remove(hall)) ? onDeleted() : onChanged()),
        },
      ]}
    />
  );

  return (
    <View style={[styles.card, hall.isOpen && styles.open]}>
      <Touchable
        aria-label={`${hall.label} ${hall.detail}`}
        isOn={hall.isOpen}
        onPress={() => onOpen()}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <Badge icon={hall.isOpen ? 'checkmark' : 'trophy-outline'} isFilled={hall.isOpen} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {hall.label}
            </Text>
            <Text variant="caption" color="secondary" maxScale={TIGHT_SCALE}>
              {hall.detail}
            </Text>
          </View>
        </View>
        {hall.topQuote !== undefined && <QuoteBubble text={hall.topQuote} isExcerpt />}
      </Touchable>
      <View style={styles.more}>
        <IconButton
          label={`More for ${hall.label}`}
          icon="ellipsis-vertical"
          size="md"
          color="secondary"
          onPress={() => sheet.open(hall.label, menu)}
        />
      </View>
    </View>
  );
}
