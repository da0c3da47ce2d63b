import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {Controller, useForm} from 'react-hook-form';

import {type ClientForm, clientFormSchema} from 'src/clients/clientForm';
import {Button} from 'src/components/buttons/Button';
import {DEVICE_APPEARANCES} from 'src/components/clients/deviceTypes';
import {DiscardGuard} from 'src/components/feedback/DiscardGuard';
import {Field} from 'src/components/inputs/Field';
import {FormTextField} from 'src/components/inputs/FormTextField';
import {PillSelector} from 'src/components/inputs/PillSelector';
import {Screen} from 'src/components/layout/Screen';
import {useSnackbarAction} from 'src/hooks/useAction';
import {DEVICE_TYPES} from 'src/storage/profile';
import {clientText} from 'src/text/clients';
import {commonText} from 'src/text/common';

const DEVICE_TYPE_OPTIONS = DEVICE_TYPES.map(value => ({
  value,
  label: clientText.deviceTypes[value],
  icon: DEVICE_APPEARANCES[value].icon,
}));

type ClientFormScreenProps = {
  title: string;
  initialValues: ClientForm;
  /** Resolves the id of the saved client. */
  saveClient: (form: ClientForm) => Promise<string>;
  /** Must be memoized. Runs once the screen may be left without a question. */
  onSaved: (clientId: string) => void;
  children?: ReactNode;
};

export function ClientFormScreen({
  title,
  initialValues,
  saveClient,
  onSaved,
  children,
}: ClientFormScreenProps): ReactElement {
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: initialValues,
  });
  const [savedClientId, setSavedClientId] = useState<string | null>(null);
  const isSaved = savedClientId !== null;
  const save = useSnackbarAction(
    handleSubmit(async form => setSavedClientId(await saveClient(form))),
  );
  const submit = (): void => {
    if (!isSaved) {
      save.run();
    }
  };

  useEffect(() => {
    if (savedClientId !== null) {
      onSaved(savedClientId);
    }
  }, [savedClientId, onSaved]);

  return (
    <Screen
      title={title}
      gap={20}
      footer={
        <Button
          label={commonText.save}
          isPending={save.isPending}
          onPress={submit}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label={clientText.form.name}
        hint={clientText.form.nameHint}
        placeholder={clientText.form.namePlaceholder}
        autoFocus
        autoCapitalize="sentences"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Field
        label={clientText.form.deviceType}
        hint={clientText.form.deviceTypeHint}>
        <Controller
          control={control}
          name="deviceType"
          render={({field}) => (
            <PillSelector
              label={clientText.form.deviceType}
              options={DEVICE_TYPE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      {children}
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
