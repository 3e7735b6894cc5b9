import { PasteButton } from '@/components/Capture/PasteButton';
import { Fact, type FactProps } from '@/components/ui/Fact';
import { Input } from '@/components/ui/Input';
import { RowGroup } from '@/components/ui/Row';
import { ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { sizeProblem } from '@/rules/paste/readPaste';
import { isBlank } from '@/rules/text';
import { listFailed, sourceChanged } from '@/store/review.slice';
import { extendList, reviewList } from '@/store/review.thunks';
import { useAppDispatch } from '@/store/store.hooks';

import { useStyles } from './ListSource.styles';

const KINDS: FactProps[] = [
  {
    icon: 'list-outline',
    title: 'A list from your notes',
    detail: 'One to a line, like “Quote” - Name',
  },
  {
    icon: 'grid-outline',
    title: 'Rows from a spreadsheet',
    detail: 'Quote, speaker and date, in any order',
  },
  {
    icon: 'chatbubbles-outline',
    title: 'Messages from a chat',
    detail: 'Copied from WhatsApp or Telegram',
  },
];

export function ListSource({ source }: { source: string }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();

  function change(text: string) {
    const problem = sizeProblem(text);
    const wasPasted = isBlank(source) && text.trim().includes('\n');
    if (problem) dispatch(listFailed(problem));
    else if (wasPasted) void dispatch(reviewList(text));
    else dispatch(sourceChanged(text));
  }
  const paste = (text: string) => dispatch(extendList(text));

  return (
    <ScreenBody>
      <Section label="List" action={<PasteButton onPaste={paste} />}>
        <Input
          label="List"
          placeholder="Paste your group's quotes to review them"
          multiline
          value={source}
          onChangeText={change}
          style={styles.input}
        />
      </Section>
      <Section label="What you can paste">
        <RowGroup>
          {KINDS.map((kind) => (
            <Fact key={kind.title} {...kind} />
          ))}
        </RowGroup>
      </Section>
    </ScreenBody>
  );
}
