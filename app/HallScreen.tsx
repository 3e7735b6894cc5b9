import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';

import { HallHeader } from '@/components/Hall/HallHeader';
import { HallNotices } from '@/components/Hall/HallNotices';
import { HallPlaceholder } from '@/components/Hall/HallPlaceholder';
import { QuoteList } from '@/components/Hall/QuoteList';
import type { QuoteLinks } from '@/components/Hall/QuoteRow';
import { Button } from '@/components/ui/Button';
import { HeldWhileCovered } from '@/components/ui/HeldWhileCovered';
import { EmptyState } from '@/components/ui/ListState';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { useSheet } from '@/contexts/SheetContext';
import { useFind } from '@/hooks/hall/useFind';
import { useRoom } from '@/hooks/useRoom';
import { quoteHighlighted } from '@/store/hall.slice';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';
import { selectUnfinishedWork } from '@/store/unfinished.selectors';
import { useStyles } from '@/styles/hall.styles';
import type { ScreenProps } from '@/types/routes';

export function HallScreen({ navigation }: ScreenProps<'Hall'>) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const find = useFind();
  const [room, onLayout] = useRoom();
  const hasQuotes = useAppSelector(({ hall }) => hall.quotes.length > 0);
  const [work = null] = useAppSelector(selectUnfinishedWork);
  const { found } = find;

  useEffect(
    () => navigation.addListener('blur', () => dispatch(quoteHighlighted(null))),
    [dispatch, navigation],
  );

  const links: QuoteLinks = {
    onOpen: (quoteId) => navigation.navigate('QuoteDetail', { quoteId }),
    onEdit: (editedId) => navigation.navigate('Capture', { editedId }),
    onMakeCard: (quoteId) => navigation.navigate('TemplatePicker', { quoteId }),
  };
  const menu: MenuItem[] = [
    { label: 'Add many', icon: 'list-outline', onPress: () => navigation.navigate('AddMany') },
    {
      label: 'Templates',
      icon: 'color-palette-outline',
      onPress: () => navigation.navigate('Templates', {}),
    },
    { label: 'Halls', icon: 'trophy-outline', onPress: () => navigation.navigate('Halls') },
    { label: 'Settings', icon: 'settings-outline', onPress: () => navigation.navigate('Settings') },
  ];

  function shuffle() {
    const quote = found[Math.floor(Math.random() * found.length)];
    if (quote) links.onOpen(quote.id);
  }

  return (
    <View onLayout={onLayout} style={styles.column}>
      <HallHeader
        find={hasQuotes ? find : null}
        room={room}
        onShuffle={find.isOffered && found.length > 0 ? shuffle : undefined}
        onMenu={() => sheet.open('Quipsake', <Menu items={menu} />)}
      />
      <HallNotices
        unfinished={
          work && {
            ...work,
            resume: () =>
              navigation.dispatch(
                CommonActions.navigate(work.destination.name, work.destination.params),
              ),
          }
        }
      />
      {!hasQuotes && <HallPlaceholder />}
      {hasQuotes && found.length === 0 && (
        <EmptyState
          icon="search"
          title="No quotes match"
          message="Try fewer words, or another speaker."
        >
          <Button label="Show all" tone="outlined" shape="pill" onPress={find.showAll} />
        </EmptyState>
      )}
      <HeldWhileCovered>
        {found.length > 0 && <QuoteList find={find} links={links} />}
      </HeldWhileCovered>
      {find.terms.length === 0 && (
        <Button
          label="Save quote"
          icon="add"
          shape={hasQuotes ? 'floating' : 'block'}
          onPress={() => navigation.navigate('Capture', {})}
          style={hasQuotes ? styles.floating : styles.docked}
        />
      )}
    </View>
  );
}
