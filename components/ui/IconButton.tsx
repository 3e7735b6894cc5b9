import type { ColorRole } from '@/design';

import { Icon, type IconName } from './Icon';
import { useStyles } from './IconButton.styles';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  size?: 'md' | 'lg';
  color?: ColorRole;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  size = 'lg',
  color,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
