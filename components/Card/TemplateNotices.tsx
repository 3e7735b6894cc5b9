import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import type { useTemplates } from '@/hooks/useTemplates';
import { counted } from '@/rules/text';

import { useStyles } from './TemplateNotices.styles';

/** Says why some of the user's templates are not in a list, if any are not. */
export function TemplateNotices({ failure, damagedCount, retry }: ReturnType<typeof useTemplates>) {
  const styles = useStyles();
  if (!failure && damagedCount === 0) return null;

  const damage = `${counted(damagedCount, 'damaged template')} couldn't be opened. Nothing was deleted.`;
  return (
    <View style={styles.notices}>
      <Notice tone="failure" message={failure ?? damage}>
        {failure && <TextButton label="Retry" onPress={retry} />}
      </Notice>
    </View>
  );
}
