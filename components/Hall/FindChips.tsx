import { Chip, ChipRow } from '@/components/ui/Chip';
import type { Find } from '@/hooks/hall/useFind';

import { SortSwitch } from './SortSwitch';

// A group chat holds 32 people at most. Anyone past that is found by searching.
const MOST_CHIPS = 32;

export function FindChips({ find }: { find: Find }) {
  const { isOffered, sort, setSort, speakers, speakerKey, setSpeakerKey } = find;
  return (
    <ChipRow>
      <SortSwitch label="Sort" value={sort} onChange={setSort} />
      {isOffered &&
        speakers
          .slice(0, MOST_CHIPS)
          .map(({ key, name, count }) => (
            <Chip
              key={key}
              label={name}
              count={count}
              isOn={key === speakerKey}
              onPress={() => setSpeakerKey(key === speakerKey ? null : key)}
            />
          ))}
    </ChipRow>
  );
}
