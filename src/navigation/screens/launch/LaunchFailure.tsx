import {type ReactElement, useState} from 'react';

import {Button} from 'src/components/buttons/Button';
import {EmptyState} from 'src/components/feedback/EmptyState';
import {EraseDialog} from 'src/components/feedback/EraseDialog';
import {Screen} from 'src/components/layout/Screen';
import {AppText} from 'src/components/text/AppText';
import {useRuntime} from 'src/hooks/useRuntime';
import type {ErrorCode} from 'src/services/appError';
import {commonText} from 'src/text/common';
import {errorText} from 'src/text/errors';
import {settingsText} from 'src/text/settings';

/** Failures that the stored data can cause. Erasing cannot fix any other. */
const DATA_ERROR_CODES: ErrorCode[] = [
  'RECORD_CORRUPT',
  'RECORD_TOO_NEW',
  'STORAGE_FAILED',
  'KEYSTORE_UNAVAILABLE',
];

type LaunchFailureProps = {errorCode: ErrorCode};

export function LaunchFailure({errorCode}: LaunchFailureProps): ReactElement {
  const {launcher} = useRuntime();
  const [isEraseRequested, setIsEraseRequested] = useState(false);

  return (
    <Screen
      footer={
        <>
          <Button
            icon="refresh"
            label={commonText.retry}
            onPress={() => void launcher.loadData()}
          />
          {DATA_ERROR_CODES.includes(errorCode) && (
            <Button
              variant="text"
              label={settingsText.eraseShortLabel}
              onPress={() => setIsEraseRequested(true)}
            />
          )}
        </>
      }>
      <EmptyState icon="alert-outline" tone="warning" {...errorText[errorCode]}>
        <AppText variant="code" color="secondaryText">
          {errorCode}
        </AppText>
      </EmptyState>
      {isEraseRequested && (
        <EraseDialog onClose={() => setIsEraseRequested(false)} />
      )}
    </Screen>
  );
}
