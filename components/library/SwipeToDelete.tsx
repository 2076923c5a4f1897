import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { accents, radius, space, tint } from '../theme';
import { usePalette } from '../usePalette';

const DELETES_AT = 110;
const SWIPE_STARTS_AT = 16;

interface Props {
  onDelete(): void;
  /** `unlessSwiping` guards a press: a browser also reports a drag of the mouse as a click. */
  children(unlessSwiping: (press: () => unknown) => () => unknown): ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const shift = useSharedValue(0);
  const row = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const beneath = useAnimatedStyle(() => ({ opacity: Math.min(1, -shift.get() / DELETES_AT) }));

  const swipe = Gesture.Pan()
    .activeOffsetX(-SWIPE_STARTS_AT)
    .failOffsetY([-SWIPE_STARTS_AT, SWIPE_STARTS_AT])
    .onChange(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      if (completed && translationX < -DELETES_AT) scheduleOnRN(onDelete);
      shift.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.beneath, beneath]} aria-hidden>
          <Icon name="trash-can-outline" color={palette.danger} />
          <Text variant="label" tone="danger">
            {t('common.delete')}
          </Text>
        </Animated.View>
        <Animated.View style={row}>{children((press) => () => shift.get() === 0 && press())}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  beneath: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.lg,
    borderRadius: radius.md,
    backgroundColor: tint(accents.red, 0.15),
  },
});
