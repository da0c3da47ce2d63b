import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useEffect} from 'react';
import {useForm} from 'react-hook-form';

import {
  DATA_SCALE,
  SPEED_SCALE,
  limitsFormSchema,
  toLimitsForm,
} from 'src/clients/limitsForm';
import {Button} from 'src/components/buttons/Button';
import {DiscardGuard} from 'src/components/feedback/DiscardGuard';
import {Screen} from 'src/components/layout/Screen';
import {Caption} from 'src/components/text/Caption';
import {useSnackbarAction} from 'src/hooks/useAction';
import {useClient} from 'src/hooks/useClient';
import {useRuntime} from 'src/hooks/useRuntime';
import {useSnackbar} from 'src/hooks/useSnackbar';
import type {ScreenProps} from 'src/navigation/routes';
import {commonText} from 'src/text/common';
import {limitsText} from 'src/text/limits';

import {LimitCard} from './LimitCard';

export function ClientLimitsScreen({
  navigation,
  route,
}: ScreenProps<'ClientLimits'>): ReactElement {
  const {clients} = useRuntime();
  const {showMessage} = useSnackbar();
  const client = useClient(route.params.clientId);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(limitsFormSchema, undefined, {raw: true}),
    defaultValues: toLimitsForm(client),
  });
  const {isDirty, isSubmitSuccessful} = formState;
  const save = useSnackbarAction(
    handleSubmit(form => clients.setClientLimits(client.id, form)),
  );

  // Leaves in an effect, once DiscardGuard knows that nothing is unsaved.
  useEffect(() => {
    if (isSubmitSuccessful) {
      showMessage(limitsText.saved);
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation, showMessage]);

  return (
    <Screen
      title={limitsText.title}
      footer={
        <Button
          label={commonText.save}
          isPending={save.isPending}
          onPress={save.run}
        />
      }>
      <Caption>{limitsText.describeClient(client.name)}</Caption>
      <LimitCard
        control={control}
        name="speedLimitBitsPerSecond"
        scale={SPEED_SCALE}
        text={limitsText.speed}
        icon="speedometer"
        tone="accent"
      />
      <LimitCard
        control={control}
        name="dataLimitBytes"
        scale={DATA_SCALE}
        text={limitsText.data}
        icon="chart-donut"
        tone="info"
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
