import { SkiaPictureView } from '@shopify/react-native-skia';
import { useState } from 'react';
import { Keyboard, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { SceneItem } from '@/canvas/scene.builder';
import { IconButton } from '@/components/ui/IconButton';
import { CARD } from '@/constants/card';
import type { Editor } from '@/hooks/studio/useEditor';
import { useStage, type Stage } from '@/hooks/studio/useStage';
import { useStageDrawing } from '@/hooks/studio/useStageDrawing';
import { useStageGesture } from '@/hooks/studio/useStageGesture';
import type { Tools } from '@/hooks/studio/useStudioTools';
import { patchLayer, photosIn, placeLayer } from '@/rules/studio/layerEdits';
import type { Outcome } from '@/rules/studio/outcome';
import type { MaskLedger } from '@/storage/mask.ledger';
import type { Size } from '@/types/studio';

import { useStyles } from './Workbench.styles';

const ZOOM_STEP = 2;

function LiveCanvas({ stage, size }: { stage: Stage; size: Size }) {
  // Skia's view takes no list of styles in a browser.
  return (
    <SkiaPictureView nativeID={useStageDrawing(stage)} style={{ ...useStyles().canvas, ...size }} />
  );
}

interface WorkbenchProps {
  editor: Editor;
  items: SharedValue<SceneItem[]>;
  masks: MaskLedger;
  tools: Tools;
  /** False where the card is so small that handles would hide it. */
  showsSelection: boolean;
}

export function Workbench({ editor, items, masks, tools, showsSelection }: WorkbenchProps) {
  const styles = useStyles();
  const { selected, select, apply } = editor;
  const brush = tools.erased ? tools.brush : null;
  const active = tools.erased ?? (showsSelection ? selected : undefined);
  const { stage, fitInto, magnify } = useStage(items, active?.id ?? null, brush);
  const [canvasSize, setCanvasSize] = useState<Size>();

  const hasRoomBelow =
    canvasSize && canvasSize.height / canvasSize.width > CARD.height / CARD.width;

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    if (width === 0 || height === 0) return;
    fitInto(layout);
    // The dock covers the canvas rather than shrinking it, which would take a new surface each time.
    if (width !== canvasSize?.width || height > canvasSize.height) setCanvasSize({ width, height });
  }

  const gesture = useStageGesture(stage, ({ layerId, moved, stroke }: Outcome) => {
    Keyboard.dismiss();
    select(layerId);
    apply((layers) => {
      if (moved) return placeLayer(layers, moved);
      const photo = photosIn(layers).find(({ id }) => id === layerId);
      if (!stroke || !photo) return layers;
      return patchLayer(layers, photo.id, {
        eraseMaskPath: masks.extend(photo.eraseMaskPath, stroke),
      });
    });
  });

  return (
    <View style={styles.bench}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label="Card canvas" onLayout={measure} style={styles.room}>
          {canvasSize && <LiveCanvas stage={stage} size={canvasSize} />}
        </View>
      </GestureDetector>
      {brush && (
        <View style={[styles.zoom, hasRoomBelow && styles.level]}>
          <IconButton label="Zoom in" icon="add" onPress={() => magnify(ZOOM_STEP)} />
          <IconButton label="Zoom out" icon="remove" onPress={() => magnify(1 / ZOOM_STEP)} />
        </View>
      )}
    </View>
  );
}
