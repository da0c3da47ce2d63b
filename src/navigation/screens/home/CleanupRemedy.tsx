import type {ReactElement} from 'react';

import {PillRow} from 'src/components/buttons/PillRow';
import {SystemSettingsPill} from 'src/components/buttons/SystemSettingsPill';
import {Caption} from 'src/components/text/Caption';
import type {SystemSettingsPage} from 'src/services/platformServices';
import type {CleanupResult} from 'src/session/session';
import {homeText} from 'src/text/home';

type Remedy = {message: string; page: SystemSettingsPage};

function getRemedy(results: CleanupResult[]): Remedy {
  const remedies = homeText.cleanupRemedies;
  const groupFailure = results.find(item => item.resource === 'group')?.failure;
  switch (groupFailure?.code) {
    case undefined:
      return {message: remedies.other, page: 'app'};
    case 'PERMISSION_DENIED':
      return {message: remedies.permission, page: 'app'};
    case 'LOCATION_DISABLED':
      return {message: remedies.location, page: 'location'};
    default:
      return {message: remedies.group, page: 'wifi'};
  }
}

type CleanupRemedyProps = {results: CleanupResult[]};

export function CleanupRemedy({results}: CleanupRemedyProps): ReactElement {
  const {message, page} = getRemedy(results);
  return (
    <>
      <Caption>{message}</Caption>
      <PillRow>
        <SystemSettingsPill page={page} variant="secondary" />
      </PillRow>
    </>
  );
}
