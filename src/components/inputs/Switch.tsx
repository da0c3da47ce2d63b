import {type ReactElement, useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Spinner} from 'src/components/feedback/Spinner';
import {useIsMotionReduced} from 'src/hooks/useIsMotionReduced';
import {MIN_TOUCH_SIZE} from 'src/theme/metrics';
import {LIGHT_PALETTE} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

const THUMB_TRAVEL = 18;
const TOGGLE_DURATION_MS = 140;

type SwitchProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isPending?: boolean;
};

/** A Material 3 switch. Paper's Switch draws the Material 2 one on Android. */
export function Switch({
  label,
  isOn,
  onChange,
  isPending = false,
}: SwitchProps): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const [thumbOffset] = useState(() => new Animated.Value(targetOffset));

  useEffect(() => {
    const animation = Animated.timing(thumbOffset, {
      toValue: targetOffset,
      duration: isMotionReduced ? 0 : TOGGLE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [thumbOffset, targetOffset, isMotionReduced]);

  return (
    <TouchableRipple
      borderless
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}>
      <View
        style={[
          styles.track,
          {backgroundColor: isOn ? palette.accent : palette.switchTrack},
        ]}>
        <Animated.View
          style={[styles.thumb, {transform: [{translateX: thumbOffset}]}]}>
          {isPending && <Spinner size={14} />}
        </Animated.View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  track: {width: 46, height: 28, padding: 4, borderRadius: 14},
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: LIGHT_PALETTE.background,
  },
});
