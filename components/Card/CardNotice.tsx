import type { Omission } from '@/canvas/layer.recorder';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { TextButton } from '@/components/ui/TextButton';
import { NOT_CREATED, type DeliveryProblem } from '@/hooks/cards/useCardDelivery';
import type { useCardImage } from '@/hooks/cards/useCardImage';

/** The most serious first. */
const OMISSIONS: [Omission, string][] = [
  ['quoteText', 'This template cuts the quote short. Another may hold all of it.'],
  ['speaker', "This template cuts the speaker's name short."],
  ['photo', 'A photo in this template is missing.'],
];

interface CardNoticeProps {
  preview: ReturnType<typeof useCardImage>;
  problem: DeliveryProblem | null;
}

/** The one thing to know about a card before sending it, if there is any. */
export function CardNotice({ preview, problem }: CardNoticeProps) {
  if (problem?.kind === 'denied') return <PermissionNotice request="To save cards, allow Photos" />;
  if (problem) return <Notice tone="failure" message={problem.message} />;
  if (preview.hasFailed) {
    return (
      <Notice tone="failure" message={NOT_CREATED}>
        <TextButton label="Retry" onPress={preview.retry} />
      </Notice>
    );
  }
  const [, message] = OMISSIONS.find(([kind]) => preview.image?.omissions.includes(kind)) ?? [];
  return message ? <Notice message={message} /> : null;
}
