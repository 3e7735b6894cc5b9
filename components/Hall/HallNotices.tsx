import { useState } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { counted } from '@/rules/text';
import { useAppSelector } from '@/store/store.hooks';

import { ContinueLine } from './ContinueLine';
import { useStyles } from './HallNotices.styles';

export interface Resumable {
  description: string;
  resume(): void;
}

/** What stands above a hall's quotes: work to pick up again, and damage found in storage. */
export function HallNotices({ unfinished }: { unfinished: Resumable | null }) {
  const styles = useStyles();
  const damagedCount = useAppSelector(({ hall }) => hall.damagedCount);
  const [isDismissed, setIsDismissed] = useState(false);
  const showsDamage = damagedCount > 0 && !isDismissed;
  if (!unfinished && !showsDamage) return null;

  return (
    <View style={styles.notices}>
      {unfinished && (
        <ContinueLine description={unfinished.description} onPress={unfinished.resume} />
      )}
      {showsDamage && (
        <Notice
          tone="failure"
          message={`${counted(damagedCount, 'damaged record')} couldn't be opened. Nothing was deleted.`}
        >
          <TextButton label="OK" onPress={() => setIsDismissed(true)} />
        </Notice>
      )}
    </View>
  );
}
