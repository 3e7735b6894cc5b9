import { View } from 'react-native';

import { DateField } from '@/components/Capture/DateField';
import { HallField } from '@/components/Capture/HallField';
import { PasteButton } from '@/components/Capture/PasteButton';
import { QuoteField } from '@/components/Capture/QuoteField';
import { SpeakerField } from '@/components/Capture/SpeakerField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pinned, Screen, ScreenBody } from '@/components/ui/Screen';
import { StorageFault } from '@/components/ui/StorageFault';
import { TextButton } from '@/components/ui/TextButton';
import { TopBar } from '@/components/ui/TopBar';
import { useCapturePaste } from '@/hooks/capture/useCapturePaste';
import { useQuoteDraft } from '@/hooks/capture/useQuoteDraft';
import { useQuoteSaving } from '@/hooks/capture/useQuoteSaving';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRaisedOnFocus } from '@/hooks/useRaisedOnFocus';
import { firstProblem } from '@/rules/validation';
import type { ScreenProps } from '@/types/routes';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>) {
  const goBack = useGoBack();
  const { draft, fields, problems, hasChanges, isRestored, change, clear, discard } = useQuoteDraft(
    route.params,
  );
  const allowLeaving = useLeaveGuard({
    hasChanges,
    title: draft.isEdit ? 'Discard your changes?' : 'Discard this quote?',
    message: draft.isEdit ? 'The quote will stay as it was.' : "It hasn't been saved.",
    onDiscard: discard,
  });
  const saving = useQuoteSaving(draft, fields, () => {
    allowLeaving();
    goBack();
  });
  const { paste, changeText, note } = useCapturePaste({
    draft,
    shared: route.params.shared,
    targetId: saving.target.id,
    change,
    openAddMany: () =>
      hasChanges ? navigation.navigate('AddMany') : navigation.replace('AddMany'),
  });
  const { scrollerProps, fieldProps, onFieldLayout } = useRaisedOnFocus();

  return (
    <Screen>
      <TopBar title={draft.isEdit ? 'Edit quote' : 'New quote'} leave="Cancel" onLeave={goBack}>
        <Button
          label="Save"
          icon="checkmark"
          shape="pill"
          disabled={firstProblem(problems) !== null}
          isBusy={saving.isSaving}
          onPress={saving.save}
        />
      </TopBar>
      {(saving.failure !== null || saving.isRepeat) && (
        <Pinned>
          {saving.failure === null ? (
            <Notice message="You already saved this in the last 24 hours. You can still save it again." />
          ) : (
            <Notice tone="failure" message={saving.failure} />
          )}
        </Pinned>
      )}
      <ScreenBody {...scrollerProps}>
        {isRestored && (
          <Notice message="Picked up where you left off.">
            <TextButton label="Clear" onPress={clear} />
          </Notice>
        )}
        {saving.canChooseTarget && (
          <HallField hall={saving.target} onChange={saving.chooseTarget} />
        )}
        <QuoteField
          text={draft.text}
          problem={problems.text}
          onChange={changeText}
          action={<PasteButton onPaste={paste} />}
        />
        {note && (
          <Notice message={note.message}>
            <TextButton label="Keep as pasted" onPress={note.restore} />
          </Notice>
        )}
        <View onLayout={onFieldLayout}>
          <SpeakerField
            name={draft.speakerName}
            problem={fields.text || fields.speakerName ? problems.speakerName : null}
            onChange={change}
            {...fieldProps}
          />
        </View>
        <DateField day={fields.saidOn} onChange={(saidOn) => change({ saidOn })} />
        {problems.saidOn !== null && <Notice tone="failure" message={problems.saidOn} />}
        <StorageFault sliceName="drafts" subject="your draft" />
      </ScreenBody>
    </Screen>
  );
}
