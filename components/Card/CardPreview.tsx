import { View } from 'react-native';

import type { Card } from '@/canvas/card.renderer';
import { Button } from '@/components/ui/Button';
import { ScreenBody } from '@/components/ui/Screen';
import { CARD } from '@/constants/card';
import { useTextScale } from '@/contexts/HostContext';
import { useCardDelivery } from '@/hooks/cards/useCardDelivery';
import { useCardImage } from '@/hooks/cards/useCardImage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { cite } from '@/rules/citation';

import { CardFace } from './CardFace';
import { CardNotice } from './CardNotice';
import { halfAt, SIDE_BY_SIDE_ASPECT, useStyles, WIDTH_FOR_ICONS } from './CardPreview.styles';

interface CardPreviewProps {
  card: Card;
  onStaged(): void;
  onEditTemplate(): void;
}

export function CardPreview({ card, onStaged, onEditTemplate }: CardPreviewProps) {
  const styles = useStyles();
  const half = halfAt(useTextScale());
  const [body, onBodyLayout] = useMeasuredSize();
  const [stage, onStageLayout] = useMeasuredSize();
  const isWide = body !== null && body.width > SIDE_BY_SIDE_ASPECT * body.height;
  const hasIcons = !body || (!isWide && body.width >= WIDTH_FOR_ICONS);
  // Drawn for the stage's whole width, so that a notice taking some height does not redraw it.
  const preview = useCardImage(card, stage?.width ?? 0);
  const { send, isSending, save, isSaving, problem } = useCardDelivery(card, onStaged);

  return (
    <ScreenBody
      onLayout={onBodyLayout}
      contentContainerStyle={[styles.body, isWide && styles.wideBody]}
    >
      <View onLayout={onStageLayout} style={styles.stage}>
        {stage && (
          <View style={styles.centered}>
            <CardFace
              uri={preview.image?.uri}
              width={Math.min(stage.width, (stage.height * CARD.width) / CARD.height)}
              description={`Card: ${cite(card.quote, 'dash')}`}
              hasFailed={preview.hasFailed}
            />
          </View>
        )}
      </View>
      <View style={[styles.actions, isWide && styles.sideActions]}>
        <CardNotice preview={preview} problem={problem} />
        <Button label="Send" icon="arrow-up-circle" isBusy={isSending} onPress={send} />
        <View style={styles.pair}>
          <Button
            label="Save to Photos"
            icon={hasIcons ? 'download-outline' : undefined}
            tone="outlined"
            isBusy={isSaving}
            onPress={save}
            style={half}
          />
          <Button
            label="Edit template"
            icon={hasIcons ? 'brush-outline' : undefined}
            tone="outlined"
            onPress={onEditTemplate}
            style={half}
          />
        </View>
      </View>
    </ScreenBody>
  );
}
