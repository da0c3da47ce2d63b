import type {ComponentProps, ReactElement} from 'react';

import {AppText} from './AppText';

type CaptionProps = Omit<ComponentProps<typeof AppText>, 'variant'>;

export function Caption(props: CaptionProps): ReactElement {
  return <AppText variant="caption" color="secondaryText" {...props} />;
}
