import type {ReactElement} from 'react';

import {ErrorNotice} from 'src/components/feedback/ErrorNotice';
import {FailureNotice} from 'src/components/session/FailureNotice';
import {UpstreamNotice} from 'src/components/session/UpstreamNotice';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectClients} from 'src/redux/clientSelectors';
import {selectSession} from 'src/redux/selectors';

import {CleanupRemedy} from './CleanupRemedy';
import {FirstUseCard} from './FirstUseCard';
import {PausedClientsNotice} from './PausedClientsNotice';
import {StepList} from './StepList';
import {TrafficCard} from './TrafficCard';
import {listCleanupResults, listCleanupSteps, listStartSteps} from './steps';

/** What Home shows below the status card in each state of the session. */
export function SessionDetails(): ReactElement {
  const session = useAppSelector(selectSession);
  const hasClients = useAppSelector(state => selectClients(state).length > 0);

  switch (session.state) {
    case 'idle':
      if (session.failure) {
        return <FailureNotice failure={session.failure} />;
      }
      return hasClients ? <TrafficCard /> : <FirstUseCard />;
    case 'starting':
      return <StepList steps={listStartSteps(session.progress)} />;
    case 'active':
      return (
        <>
          <UpstreamNotice />
          <PausedClientsNotice />
          <TrafficCard />
        </>
      );
    case 'stopping':
      return <StepList steps={listCleanupSteps(session.step)} />;
    case 'error':
      return (
        <>
          <FailureNotice failure={session.failure} isCleaningUp />
          <StepList steps={listCleanupSteps(session.step)} />
        </>
      );
    case 'cleanupIncomplete':
      return (
        <>
          <StepList steps={listCleanupResults(session.results)}>
            <CleanupRemedy results={session.results} />
          </StepList>
          <ErrorNotice errorCode={session.failure?.code ?? null} />
        </>
      );
  }
}
