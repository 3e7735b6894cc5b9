import { ClipboardPasteButton, getStringAsync, isPasteButtonAvailable } from 'expo-clipboard';

import { TextButton } from '@/components/ui/TextButton';
import { useToast } from '@/contexts/ToastContext';
import { useTheme } from '@/design';
import { useSingleRun } from '@/hooks/useSingleRun';
import { isBlank } from '@/rules/text';

import { useStyles } from './PasteButton.styles';

/** The only place that reads the clipboard. iOS asks each time, unless its own button is tapped. */
export function PasteButton({ onPaste }: { onPaste(text: string): void }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const toast = useToast();

  function receive(text: string) {
    if (isBlank(text)) toast.failure('Nothing to paste. Copy some text first.');
    else onPaste(text);
  }
  const [read] = useSingleRun(() =>
    getStringAsync().then(
      receive,
      toast.explaining("Couldn't read the clipboard. Paste into the field instead."),
    ),
  );

  if (!isPasteButtonAvailable)
    return <TextButton label="Paste" icon="clipboard-outline" onPress={read} />;
  return (
    <ClipboardPasteButton
      acceptedContentTypes={['plain-text']}
      backgroundColor={colors.background}
      foregroundColor={colors.accentText}
      onPress={(pasted) => receive(pasted.type === 'text' ? pasted.text : '')}
      style={styles.system}
    />
  );
}
