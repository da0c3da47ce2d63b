import {useCallback, useEffect} from 'react';
import type {UseFormResetField} from 'react-hook-form';

import {type AsyncValue, useAsyncValue} from 'src/hooks/useAsyncValue';
import {useRuntime} from 'src/hooks/useRuntime';
import type {SettingsForm} from 'src/settings/settingsForm';

/** Reads the passphrase from the key store, and makes it the field's default. */
export function useStoredPassphrase(
  resetField: UseFormResetField<SettingsForm>,
): AsyncValue<string> {
  const {settings} = useRuntime();
  const passphrase = useAsyncValue(
    useCallback(() => settings.readPassphrase(), [settings]),
  );
  const {value} = passphrase;

  useEffect(() => {
    if (value !== null) {
      resetField('passphrase', {defaultValue: value});
    }
  }, [resetField, value]);

  return passphrase;
}
