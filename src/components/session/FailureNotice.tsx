import type {ReactElement} from 'react';

import {Pill} from 'src/components/buttons/Pill';
import {Notice} from 'src/components/feedback/Notice';
import {useRuntime} from 'src/hooks/useRuntime';
import type {SessionFailure} from 'src/session/session';
import {commonText} from 'src/text/common';
import {errorText} from 'src/text/errors';
import {homeText} from 'src/text/home';

import {FailureFix} from './FailureFix';

type FailureNoticeProps = {
  failure: SessionFailure;
  /** Until the cleanup has run, the failure cannot be acted on. */
  isCleaningUp?: boolean;
};

export function FailureNotice({
  failure,
  isCleaningUp = false,
}: FailureNoticeProps): ReactElement {
  const {session} = useRuntime();
  return (
    <Notice
      tone="error"
      {...(failure.clientId ? homeText.lostClientKey : errorText[failure.code])}
      code={failure.code}
      onDismiss={isCleaningUp ? undefined : () => session.dismissFailure()}
      actions={
        <>
          {!isCleaningUp && <FailureFix failure={failure} />}
          <Pill
            variant="inset"
            label={commonText.retry}
            isDisabled={isCleaningUp}
            onPress={() => void session.startSharing()}
          />
        </>
      }
    />
  );
}
