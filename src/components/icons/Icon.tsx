import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {ComponentProps, ReactElement} from 'react';

import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
};

/** Decorative: the text or control beside it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
    />
  );
}
