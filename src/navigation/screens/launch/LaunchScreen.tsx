import type {ReactElement} from 'react';

import {EmptyState} from 'src/components/feedback/EmptyState';
import {Screen} from 'src/components/layout/Screen';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectLaunch, selectSession} from 'src/redux/selectors';
import {launchText} from 'src/text/launch';

import {LaunchFailure} from './LaunchFailure';

export function LaunchScreen(): ReactElement {
  const launch = useAppSelector(selectLaunch);
  const isRecovering = useAppSelector(
    state => selectSession(state).state !== 'idle',
  );

  if (launch.status === 'failed') {
    return <LaunchFailure errorCode={launch.code} />;
  }
  return (
    <Screen>
      {launch.status === 'unsupported' ? (
        <EmptyState icon="wifi-off" tone="error" {...launchText.unsupported} />
      ) : (
        <EmptyState
          isPending
          icon={isRecovering ? 'broom' : 'access-point'}
          {...(isRecovering ? launchText.recovering : launchText.loading)}
        />
      )}
    </Screen>
  );
}
