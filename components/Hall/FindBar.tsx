import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import type { Find } from '@/hooks/useFind';

import { useStyles } from './FindBar.styles';
import { SortSwitch } from './SortSwitch';

// A group chat holds 32 people at most. Anyone past that is found by searching.
const MOST_CHIPS = 32;

export function FindBar({ find }: { find: Find }) {
  const styles = useStyles();
  const {
    isOffered,
    query,
    setQuery,
    prepareSearch,
    sort,
    setSort,
    speakers,
    speakerKey,
    setSpeakerKey,
  } = find;

  return (
    <View style={styles.bar}>
      {isOffered && (
        <Input
          label="Search quotes"
          placeholder="Search quotes"
          icon="search"
          value={query}
          onChangeText={setQuery}
          onFocus={prepareSearch}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          frameStyle={styles.search}
          trailing={
            query !== '' && (
              <IconButton
                label="Clear search"
                icon="close-circle"
                size="md"
                color="secondary"
                onPress={() => setQuery('')}
              />
            )
          }
        />
      )}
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
    </View>
  );
}
