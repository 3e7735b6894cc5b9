import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { Row } from '@/components/ui/Row';
import { useSheet } from '@/contexts/SheetContext';
import { useHallActions } from '@/hooks/useHallActions';
import type { ListedHall } from '@/hooks/useHalls';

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
          !hall.isEmpty && {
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
    <View style={styles.row}>
      <Row
        label={hall.label}
        detail={hall.detail}
        isOn={hall.isOpen}
        trailing={hall.isOpen && <Icon name="checkmark-circle" color="accent" />}
        onPress={onOpen}
      />
      <IconButton
        label={`More for ${hall.label}`}
        icon="ellipsis-vertical"
        size="md"
        color="secondary"
        onPress={() => sheet.open(hall.label, menu)}
      />
    </View>
  );
}
