import type {IconName} from 'src/components/icons/Icon';
import type {DeviceType} from 'src/storage/profile';
import type {Tone} from 'src/theme/palette';

export const DEVICE_APPEARANCES: Record<
  DeviceType,
  {icon: IconName; tone: Tone}
> = {
  windows: {icon: 'laptop', tone: 'accent'},
  macos: {icon: 'laptop', tone: 'indigo'},
  linux: {icon: 'console', tone: 'warning'},
  steamDeck: {icon: 'gamepad-variant-outline', tone: 'indigo'},
  ios: {icon: 'tablet', tone: 'info'},
  android: {icon: 'cellphone', tone: 'success'},
  other: {icon: 'devices', tone: 'accent'},
};
