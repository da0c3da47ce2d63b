import type {ReactElement} from 'react';

import {Pill} from 'src/components/buttons/Pill';
import {PillRow} from 'src/components/buttons/PillRow';
import {FailureNotice} from 'src/components/session/FailureNotice';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {useRuntime} from 'src/hooks/useRuntime';
import {selectIsSessionActive, selectSession} from 'src/redux/selectors';
import {guideText} from 'src/text/guide';
import {homeText} from 'src/text/home';

import {GuideStep} from './GuideStep';
import {WifiCard} from './WifiCard';

function StartControl(): ReactElement | null {
  const runtime = useRuntime();
  const session = useAppSelector(selectSession);

  if (session.state === 'active') {
    return null;
  }
  if (session.state === 'idle' && session.failure) {
    return <FailureNotice failure={session.failure} />;
  }
  return (
    <PillRow>
      {session.state === 'cleanupIncomplete' ? (
        <Pill
          variant="primary"
          icon="refresh"
          label={homeText.retryCleanup}
          onPress={() => void runtime.session.retryCleanup()}
        />
      ) : (
        <Pill
          variant="primary"
          icon="play"
          label={guideText.startSharing}
          isPending={session.state !== 'idle'}
          onPress={() => void runtime.session.startSharing()}
        />
      )}
    </PillRow>
  );
}

type JoinStepProps = {
  stepNumber: number;
  tips: string[];
};

export function JoinStep(stepProps: JoinStepProps): ReactElement {
  const isActive = useAppSelector(selectIsSessionActive);
  return (
    <GuideStep
      {...stepProps}
      title={guideText.steps.join}
      instruction={isActive ? guideText.sharingOn : guideText.sharingOff}>
      <StartControl />
      <WifiCard />
    </GuideStep>
  );
}
