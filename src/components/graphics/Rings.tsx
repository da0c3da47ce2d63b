import {type ReactElement, useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useIsMotionReduced} from 'src/hooks/useIsMotionReduced';
import {useIsScreenVisible} from 'src/hooks/useIsScreenVisible';
import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

const PULSE_DURATION_MS = 2_800;
const INNER_RING_OPACITY = 0.42;
const OPACITY_RATIO_PER_RING = 0.55;

type RingsProps = {
  /** Innermost first. */
  radii: readonly number[];
  color: ColorName;
  isPulsing?: boolean;
};

/** Runs from 0 to 1 repeatedly while `isRunning`, on the native driver. */
function usePulse(isRunning: boolean): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.inOut(Easing.sin),
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    animation.start();
    return () => {
      animation.stop();
      progress.setValue(0);
    };
  }, [progress, isRunning]);
  return progress;
}

/** Concentric rings around the center of the parent, outside its layout. */
export function Rings({
  radii,
  color,
  isPulsing = false,
}: RingsProps): ReactElement {
  const palette = usePalette();
  const isScreenVisible = useIsScreenVisible();
  const isMotionReduced = useIsMotionReduced();
  const progress = usePulse(isPulsing && isScreenVisible && !isMotionReduced);
  const inputRange = [0, 0.5, 1];
  const center = Math.max(...radii) + 1;

  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View
        style={{
          opacity: progress.interpolate({inputRange, outputRange: [1, 0.5, 1]}),
          transform: [
            {
              scale: progress.interpolate({
                inputRange,
                outputRange: [1, 1.1, 1],
              }),
            },
          ],
        }}>
        <Svg width={2 * center} height={2 * center}>
          {radii.map((radius, index) => (
            <Circle
              key={radius}
              cx={center}
              cy={center}
              r={radius}
              fill="none"
              stroke={palette[color]}
              strokeOpacity={
                INNER_RING_OPACITY * OPACITY_RATIO_PER_RING ** index
              }
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
