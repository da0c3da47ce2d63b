import type {ReactElement} from 'react';

import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectSettings} from 'src/redux/selectors';

import {SettingsEditor} from './SettingsEditor';

export function SettingsScreen(): ReactElement {
  const settings = useAppSelector(selectSettings);
  // Each save and each erase starts a new form from the stored values.
  const formKey = `${settings.id}:${settings.settingsVersion}`;
  return <SettingsEditor key={formKey} settings={settings} />;
}
