import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {RADII} from 'src/theme/metrics';
import {QR_CODE_COLORS} from 'src/theme/palette';

const QUIET_ZONE_RATIO = 0.08;

type QrCodeProps = {
  value: string;
  label: string;
  /** Includes the quiet zone. */
  size: number;
};

export function QrCode({value, label, size}: QrCodeProps): ReactElement {
  const quietZone = Math.round(size * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, {padding: quietZone}]}>
      {/* A screen has no damage to correct, and level L has larger modules. */}
      <QRCode
        value={value}
        ecl="L"
        size={size - 2 * quietZone}
        color={QR_CODE_COLORS.foreground}
        backgroundColor={QR_CODE_COLORS.background}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: RADII.field,
    backgroundColor: QR_CODE_COLORS.background,
  },
});
