import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';

import {Button} from 'src/components/buttons/Button';
import {DiscardGuard} from 'src/components/feedback/DiscardGuard';
import {Field} from 'src/components/inputs/Field';
import {FormTextField} from 'src/components/inputs/FormTextField';
import {PillSelector} from 'src/components/inputs/PillSelector';
import {Screen} from 'src/components/layout/Screen';
import {AppText} from 'src/components/text/AppText';
import {useSnackbarAction} from 'src/hooks/useAction';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {useRuntime} from 'src/hooks/useRuntime';
import {useSnackbar} from 'src/hooks/useSnackbar';
import {selectAreSettingsLocked} from 'src/redux/selectors';
import {BANDS, GROUP_NAME_PREFIX} from 'src/services/sharingBackend';
import {
  MAX_NAME_SUFFIX_LENGTH,
  settingsFormSchema,
} from 'src/settings/settingsForm';
import type {GroupSettings} from 'src/storage/profile';
import {commonText} from 'src/text/common';
import {settingsText} from 'src/text/settings';

import {LockNotice} from './LockNotice';
import {PassphraseField} from './PassphraseField';
import {SettingsLinks} from './SettingsLinks';
import {useStoredPassphrase} from './useStoredPassphrase';

const BAND_OPTIONS = BANDS.map(value => ({
  value,
  label: commonText.formatBand(value),
}));

type SettingsEditorProps = {settings: GroupSettings};

export function SettingsEditor({settings}: SettingsEditorProps): ReactElement {
  const runtime = useRuntime();
  const {showMessage} = useSnackbar();
  const isLocked = useAppSelector(selectAreSettingsLocked);
  const {control, handleSubmit, resetField, setValue, formState} = useForm({
    mode: 'onChange',
    resolver: zodResolver(settingsFormSchema),
    defaultValues: {
      band: settings.band,
      nameSuffix: settings.nameSuffix,
      passphrase: '',
      tunnelPort: String(settings.tunnelPort),
    },
  });
  const storedPassphrase = useStoredPassphrase(resetField);
  const save = useSnackbarAction(
    handleSubmit(async form => {
      await runtime.settings.saveSettings(form);
      showMessage(settingsText.saved);
    }),
  );
  const isDisabled = isLocked || save.isPending;
  const {isDirty, errors} = formState;
  const canSave =
    isDirty && !storedPassphrase.isLoading && Object.keys(errors).length === 0;

  return (
    <Screen
      title={settingsText.title}
      gap={18}
      footer={
        !isLocked && (
          <Button
            label={commonText.save}
            isDisabled={!canSave}
            isPending={save.isPending}
            onPress={() => save.run()}
          />
        )
      }>
      {isLocked && <LockNotice />}
      <Field label={settingsText.band} hint={settingsText.bandHint}>
        <Controller
          control={control}
          name="band"
          render={({field}) => (
            <PillSelector
              label={settingsText.band}
              options={BAND_OPTIONS}
              value={field.value}
              isDisabled={isDisabled}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <FormTextField
        control={control}
        name="nameSuffix"
        label={settingsText.networkName}
        hint={settingsText.describeNameRule(MAX_NAME_SUFFIX_LENGTH)}
        leading={
          <AppText variant="input" color="secondaryText">
            {GROUP_NAME_PREFIX}
          </AppText>
        }
        autoCapitalize="none"
        autoCorrect={false}
        isDisabled={isDisabled}
      />
      <PassphraseField
        control={control}
        isLoading={storedPassphrase.isLoading}
        isUnreadable={storedPassphrase.errorCode !== null}
        isDisabled={isDisabled}
        onGenerate={() =>
          setValue('passphrase', runtime.settings.generatePassphrase(), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <FormTextField
        control={control}
        name="tunnelPort"
        label={settingsText.tunnelPort}
        hint={settingsText.tunnelPortHint}
        inputMode="numeric"
        isDisabled={isDisabled}
      />
      <SettingsLinks />
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}
