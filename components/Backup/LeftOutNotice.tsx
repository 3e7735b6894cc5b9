import { Notice } from '@/components/ui/Notice';
import { describeLeftOut } from '@/rules/backup';
import type { LeftOut } from '@/types/backup';

export function LeftOutNotice({ leftOut }: { leftOut: LeftOut }) {
  const description = describeLeftOut(leftOut);
  return description ? <Notice message={`This backup had to leave out ${description}.`} /> : null;
}
