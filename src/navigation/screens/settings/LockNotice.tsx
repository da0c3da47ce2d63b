import type {ReactElement} from 'react';

import {Pill} from 'src/components/buttons/Pill';
import {Notice} from 'src/components/feedback/Notice';
import {useAction} from 'src/hooks/useAction';
import {useRuntime} from 'src/hooks/useRuntime';
import {settingsText} from 'src/text/settings';

export function LockNotice(): ReactElement {
  const {session} = useRuntime();
  const stop = useAction(() => session.stopSharing());
  return (
    <Notice
      tone="info"
      icon="lock-outline"
      {...settingsText.locked}
      actions={
        <Pill
          variant="inset"
          label={settingsText.stopSharing}
          isPending={stop.isPending}
          onPress={stop.run}
        />
      }
    />
  );
}
