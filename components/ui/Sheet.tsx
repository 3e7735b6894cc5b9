import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useSheet, type SheetRequest } from '@/contexts/SheetContext';
import { motion } from '@/design';

import { DialogSurface } from './DialogSurface';
import { IconButton } from './IconButton';
import { Inert } from './Inert';
import { useStyles } from './Sheet.styles';
import { Text } from './Text';

const SLIDE = { duration: motion.move };

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Grip() {
  return <View style={useStyles().grip} />;
}

export function Sheet({ title, content, isOpen }: SheetRequest) {
  const styles = useStyles();
  const { close, remove } = useSheet();
  const sheet = useRef<BottomSheet>(null);
  const position = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));

  useEffect(() => {
    if (isOpen) return;

    sheet.current?.close();
    // The library ignores `close` until it has laid the sheet out, so its `onClose` may never come.
    const timer = setTimeout(remove, motion.move);
    return () => clearTimeout(timer);
  }, [isOpen, remove]);

  return (
    <Inert when={!isOpen} style={styles.cover}>
      <DialogSurface title={title} onDismiss={close} style={styles.cover}>
        <Animated.View style={[styles.cover, styles.scrim, fade]}>
          <Pressable aria-hidden tabIndex={-1} onPress={close} style={styles.cover} />
        </Animated.View>
        <View style={styles.column}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={position}
            animationConfigs={SLIDE}
            backgroundComponent={Background}
            handleComponent={Grip}
            enablePanDownToClose
            onClose={close}
          >
            <BottomSheetScrollView contentContainerStyle={styles.content}>
              <View style={styles.heading}>
                <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton label="Close" icon="close" color="secondary" onPress={close} />
              </View>
              {content}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </DialogSurface>
    </Inert>
  );
}
