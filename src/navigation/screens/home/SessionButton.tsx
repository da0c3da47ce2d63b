import type {ReactElement} from 'react';

import {Button} from 'src/components/buttons/Button';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {useRuntime} from 'src/hooks/useRuntime';
import {selectSession} from 'src/redux/selectors';
import {commonText} from 'src/text/common';
import {homeText} from 'src/text/home';

export function SessionButton(): ReactElement {
  const {session} = useRuntime();
  const sessionState = useAppSelector(state => selectSession(state).state);

  switch (sessionState) {
    case 'idle':
      return (
        <Button
          icon="play"
          label={commonText.start}
          onPress={() => void session.startSharing()}
        />
      );
    case 'cleanupIncomplete':
      return (
        <Button
          icon="refresh"
          label={homeText.retryCleanup}
          onPress={() => void session.retryCleanup()}
        />
      );
    default:
      return (
        <Button
          icon="stop"
          label={commonText.stop}
          isPending={sessionState === 'stopping' || sessionState === 'error'}
          onPress={() => void session.stopSharing()}
        />
      );
  }
}
