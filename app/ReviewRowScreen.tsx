import { View } from 'react-native';

import { DateField } from '@/components/Capture/DateField';
import { QuoteField } from '@/components/Capture/QuoteField';
import { SpeakerField } from '@/components/Capture/SpeakerField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup, type RowProps } from '@/components/ui/Row';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useReviewRow } from '@/hooks/capture/useReviewRow';
import { useGoBack } from '@/hooks/useGoBack';
import { useRaisedOnFocus } from '@/hooks/useRaisedOnFocus';
import { counted } from '@/rules/text';
import type { ScreenProps } from '@/types/routes';

export function ReviewRowScreen({ route }: ScreenProps<'ReviewRow'>) {
  const goBack = useGoBack();
  const { scrollerProps, fieldProps, onFieldLayout } = useRaisedOnFocus();
  const editor = useReviewRow(route.params.rowId);
  if (!editor) return null;
  const { row, problems, change } = editor;

  const offered: (RowProps | false)[] = [
    editor.unnamedCount > 0 &&
      !problems.speakerName && {
        label: 'Use this speaker for the rest',
        detail: `${counted(editor.unnamedCount, 'row')} with no speaker`,
        icon: 'people-outline',
        onPress: editor.nameTheUnnamed,
      },
    editor.canJoinNext && {
      label: 'Keep as one quote',
      detail: 'With the next row',
      icon: 'link-outline',
      onPress: editor.joinNext,
    },
    row.parts.length > 0 && { label: 'Split again', icon: 'cut-outline', onPress: editor.split },
  ];
  const actions = offered.filter((action) => action !== false);

  return (
    <Screen>
      <TopBar title="Edit row" onLeave={goBack}>
        <Button label="Done" icon="checkmark" shape="pill" onPress={goBack} />
      </TopBar>
      <ScreenBody {...scrollerProps}>
        <QuoteField text={row.text} problem={problems.text} onChange={(text) => change({ text })} />
        <View onLayout={onFieldLayout}>
          <SpeakerField
            name={row.speakerName}
            problem={problems.speakerName}
            onChange={change}
            {...fieldProps}
          />
        </View>
        <DateField day={editor.day} onChange={(saidOn) => change({ saidOn })} />
        {row.doubt?.about === 'date' && <Notice message={`${row.doubt.cause}. Choose a date.`} />}
        {actions.length > 0 && (
          <RowGroup>
            {actions.map((action) => (
              <Row key={action.label} {...action} />
            ))}
          </RowGroup>
        )}
      </ScreenBody>
    </Screen>
  );
}
