import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Rings} from 'src/components/graphics/Rings';
import {IconTile} from 'src/components/icons/IconTile';

const RING_RADII = [50, 74, 100];

const SATELLITES = [
  {icon: 'laptop', left: -14, top: 40},
  {icon: 'tablet', left: 168, top: 34},
  {icon: 'gamepad-variant-outline', left: 140, top: 152},
] as const;

/** A phone, with the devices that it serves around it. */
export function OrbitIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <Rings radii={RING_RADII} color="accent" />
      <IconTile
        isRound
        icon="cellphone-wireless"
        size={68}
        backgroundColor="background"
      />
      {SATELLITES.map(({icon, left, top}) => (
        <View key={icon} style={[styles.satellite, {left, top}]}>
          <IconTile
            isRound
            icon={icon}
            size={44}
            tone="neutral"
            backgroundColor="background"
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 200,
    height: 200,
    marginVertical: 10,
  },
  satellite: {position: 'absolute'},
});
