import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { CompactHall } from '@/components/CompactHall/CompactHall';
import { BUBBLE_FONT } from '@/components/Quote/QuoteBubble';
import { Inert } from '@/components/ui/Inert';
import { LoadingState } from '@/components/ui/ListState';
import { UnderSheetAndDialog } from '@/components/ui/Overlays';
import { useHostState } from '@/contexts/HostContext';
import { useRememberHall } from '@/hooks/hall/useRememberHall';
import { preloadDisplayFont } from '@/hooks/useDisplayFont';
import { useStack } from '@/hooks/useStack';
import { useAppSelector } from '@/store/store.hooks';
import { useStyles } from '@/styles/shell.styles';

import { Navigator } from './Navigator';

/** The Compact Hall, beside a navigator that stays mounted while the drawer is collapsed. */
export function Shell() {
  const styles = useStyles();
  const isCompact = useHostState('presentation') === 'compact';
  const isLoading = useAppSelector(({ hall }) => hall.status === 'loading');
  const stack = useStack();
  useRememberHall();

  const [wasExpanded, setWasExpanded] = useState(false);
  if (!isCompact && !wasExpanded) setWasExpanded(true);

  useEffect(() => {
    if (isCompact) Keyboard.dismiss();
  }, [isCompact]);

  const isOpening = wasExpanded || stack.overHall !== undefined;
  useEffect(() => {
    if (isOpening) preloadDisplayFont(BUBBLE_FONT);
  }, [isOpening]);

  return (
    <>
      {wasExpanded && (
        <Inert when={isCompact} style={[styles.expanded, isCompact && styles.unseen]}>
          <UnderSheetAndDialog>
            {isLoading ? <LoadingState /> : <Navigator key={stack.serial} stack={stack} />}
          </UnderSheetAndDialog>
        </Inert>
      )}
      {isCompact && (
        <CompactHall
          unfinished={stack.unfinished}
          onSeeAll={() => stack.open()}
          onOpenQuote={(quoteId) => stack.open({ name: 'QuoteDetail', params: { quoteId } })}
          onSaveQuote={() => stack.open({ name: 'Capture', params: {} })}
        />
      )}
    </>
  );
}
