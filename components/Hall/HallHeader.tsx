import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { useHostState } from '@/contexts/HostContext';
import type { Find } from '@/hooks/hall/useFind';
import type { Room } from '@/hooks/useRoom';

import { FindChips } from './FindChips';
import { useStyles } from './HallHeader.styles';
import { HallTitle } from './HallTitle';
import { SearchField } from './SearchField';

interface HallHeaderProps extends ComponentProps<typeof HallTitle> {
  /** Null while the hall is empty. */
  find: Find | null;
  room: Room;
}

/** The title, the search and the chips, which give way to the list where height is short. */
export function HallHeader({ find, room, ...actions }: HallHeaderProps) {
  const styles = useStyles();
  const hasKeyboard = useHostState('keyboardOverlap') > 0;
  const [isFocused, setIsFocused] = useState(false);
  // A search lasts until its keyboard is down, or the list would jump under the tap that ends it.
  const [wasSearching, setWasSearching] = useState(false);
  const isSearching = hasKeyboard && (isFocused || wasSearching);
  if (isSearching !== wasSearching) setWasSearching(isSearching);
  const isSqueezed = isSearching && room !== 'tall';
  const isWide = room === 'wide';

  return (
    <>
      {!isSqueezed && <HallTitle {...actions} />}
      {find && (
        <View style={[styles.finders, isWide && styles.inOneLine, isSqueezed && styles.atTop]}>
          {find.isOffered && (
            <View style={[styles.search, isWide && styles.searchInLine]}>
              <SearchField find={find} onFocusChange={setIsFocused} />
            </View>
          )}
          {(isWide || !isSqueezed) && (
            <View style={isWide && styles.chipsInLine}>
              <FindChips find={find} />
            </View>
          )}
        </View>
      )}
    </>
  );
}
