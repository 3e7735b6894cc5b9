import { Segmented } from '@/components/ui/Segmented';
import type { SortOrder } from '@/types/settings';

const SORTS = [
  { value: 'top', label: 'Top' },
  { value: 'new', label: 'New' },
] as const;

export function SortSwitch(props: {
  label: string;
  value: SortOrder;
  onChange(sort: SortOrder): void;
}) {
  return <Segmented {...props} options={SORTS} isInline />;
}
