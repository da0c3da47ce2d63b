import type {ReactElement} from 'react';

import {Spinner} from 'src/components/feedback/Spinner';
import type {ColorName} from 'src/theme/palette';

import {Icon, type IconName} from './Icon';

type ActionIconProps = {
  icon?: IconName;
  size: number;
  color: ColorName;
  isPending: boolean;
};

/** The icon of a control, which a spinner replaces while its action runs. */
export function ActionIcon({
  icon,
  size,
  color,
  isPending,
}: ActionIconProps): ReactElement | null {
  if (isPending) {
    return <Spinner size={size} color={color} />;
  }
  return icon ? <Icon name={icon} size={size} color={color} /> : null;
}
