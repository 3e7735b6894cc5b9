import icon from '@/assets/brand/messages-icon.png';
import { Fact } from '@/components/ui/Fact';
import { RowGroup } from '@/components/ui/Row';

export function Directions() {
  return (
    <RowGroup>
      <Fact
        icon="chatbubble-outline"
        title="1. Open a chat in Messages"
        detail="Each one has its own hall."
      />
      <Fact icon="add" title="2. Tap the plus button" detail="It's beside the message field." />
      <Fact image={icon} title="3. Choose Quipsake" detail="It may be far down the list." />
    </RowGroup>
  );
}
