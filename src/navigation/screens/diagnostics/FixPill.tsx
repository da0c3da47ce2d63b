import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Pill} from 'src/components/buttons/Pill';
import {SystemSettingsPill} from 'src/components/buttons/SystemSettingsPill';
import type {Fix} from 'src/diagnostics/checks';
import {diagnosticsText} from 'src/text/diagnostics';

type FixPillProps = {fix: Fix};

export function FixPill({fix}: FixPillProps): ReactElement {
  const navigation = useNavigation();
  switch (fix) {
    case 'home':
      return (
        <Pill
          variant="primary"
          label={diagnosticsText.openHome}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      );
    case 'settings':
      return (
        <Pill
          variant="primary"
          label={diagnosticsText.changeBand}
          onPress={() => navigation.dispatch(StackActions.popTo('Settings'))}
        />
      );
    default:
      return <SystemSettingsPill page={fix} />;
  }
}
