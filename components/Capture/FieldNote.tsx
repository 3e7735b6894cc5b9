import { Text } from '@/components/ui/Text';

/** Why a field keeps Save disabled: quietly while it is only empty, in red once it is wrong. */
export function FieldNote({ problem, isWrong }: { problem: string; isWrong: boolean }) {
  return (
    <Text
      role="status"
      aria-live="polite"
      variant="caption"
      color={isWrong ? 'danger' : 'secondary'}
    >
      {problem}
    </Text>
  );
}
