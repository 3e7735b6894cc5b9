import { useEffect } from 'react';

import { HallChooser } from '@/components/Halls/HallChooser';
import { Byline } from '@/components/Quote/Byline';
import { QuoteBubble } from '@/components/Quote/QuoteBubble';
import { ReactionPills } from '@/components/Quote/ReactionPills';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useSheet } from '@/contexts/SheetContext';
import { useQuoteActions } from '@/hooks/hall/useQuoteActions';
import { useGoBack } from '@/hooks/useGoBack';
import { selectQuote } from '@/store/hall.selectors';
import { useAppSelector } from '@/store/store.hooks';
import type { ScreenProps } from '@/types/routes';

export function QuoteDetailScreen({ route, navigation }: ScreenProps<'QuoteDetail'>) {
  const goBack = useGoBack();
  const sheet = useSheet();
  const { react, copyCitation, move, remove } = useQuoteActions();
  const quote = useAppSelector((state) => selectQuote(state, route.params.quoteId));
  const isGone = !quote;

  useEffect(() => {
    if (isGone) navigation.popTo('Hall');
  }, [isGone, navigation]);

  return (
    <Screen>
      <TopBar title="Quote" onLeave={goBack} />
      {quote && (
        <ScreenBody>
          <QuoteBubble text={quote.text} />
          <Byline quote={quote} />
          <ReactionPills quote={quote} size="large" onReact={(emoji) => react(quote, emoji)} />
          <Button
            label="Make card"
            icon="image-outline"
            onPress={() => navigation.navigate('TemplatePicker', { quoteId: quote.id })}
          />
          <RowGroup>
            <Row label="Copy citation" icon="copy-outline" onPress={() => copyCitation(quote)} />
            <Row
              label="Edit"
              icon="create-outline"
              onPress={() => navigation.navigate('Capture', { editedId: quote.id })}
            />
            <Row
              label="Move to another hall"
              icon="arrow-redo-outline"
              onPress={() =>
                sheet.open(
                  'Move to',
                  <HallChooser
                    chosenId={quote.conversationId}
                    onChoose={(hall) => move(quote, hall)}
                  />,
                )
              }
            />
            <Row label="Delete" icon="trash-outline" isDestructive onPress={() => remove(quote)} />
          </RowGroup>
        </ScreenBody>
      )}
    </Screen>
  );
}
