import {type ReactElement, useState} from 'react';

import {Button} from 'src/components/buttons/Button';
import {Notice} from 'src/components/feedback/Notice';
import {Card} from 'src/components/layout/Card';
import {Screen} from 'src/components/layout/Screen';
import {AppText} from 'src/components/text/AppText';
import {formatReport} from 'src/diagnostics/report';
import {useSnackbarAction} from 'src/hooks/useAction';
import {useRuntime} from 'src/hooks/useRuntime';
import {selectSnapshot} from 'src/redux/selectors';
import {diagnosticsText} from 'src/text/diagnostics';

export function ReportScreen(): ReactElement {
  const {store, services} = useRuntime();
  const {device, timer} = services;
  // Made once, so that what is shared is exactly what the owner has read.
  const [report] = useState(() =>
    formatReport(
      selectSnapshot(store.getState()),
      device.info,
      timer.getTime(),
    ),
  );
  const share = useSnackbarAction(() => device.shareText(report));

  return (
    <Screen
      title={diagnosticsText.reportTitle}
      footer={
        <Button
          icon="share-variant-outline"
          label={diagnosticsText.share}
          isPending={share.isPending}
          onPress={share.run}
        />
      }>
      <Notice
        tone="info"
        icon="shield-check-outline"
        {...diagnosticsText.reportNotice}
      />
      <Card color="surface">
        <AppText variant="code" testID="report">
          {report}
        </AppText>
      </Card>
    </Screen>
  );
}
