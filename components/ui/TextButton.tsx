import { TIGHT_SCALE } from '@/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useStyles } from './TextButton.styles';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: 'label' | 'strong';
}

export function TextButton({ label, onPress, icon, variant = 'label' }: TextButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      {icon && <Icon name={icon} size="sm" color="accentText" />}
      <Text variant={variant} color="accentText" maxScale={TIGHT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}
