import {type ReactElement, useCallback} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {getTunnelName} from 'src/clients/fileNames';
import {Button} from 'src/components/buttons/Button';
import {EmptyState} from 'src/components/feedback/EmptyState';
import {Notice} from 'src/components/feedback/Notice';
import {Spinner} from 'src/components/feedback/Spinner';
import {QrCode} from 'src/components/graphics/QrCode';
import {Card} from 'src/components/layout/Card';
import {Screen} from 'src/components/layout/Screen';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {useClient} from 'src/hooks/useClient';
import {useRuntime} from 'src/hooks/useRuntime';
import {useSecret} from 'src/hooks/useSecret';
import type {ScreenProps} from 'src/navigation/routes';
import {commonText} from 'src/text/common';
import {errorText} from 'src/text/errors';
import {exportText} from 'src/text/exports';
import {GUTTER, RADII} from 'src/theme/metrics';

const MAX_CODE_SIZE = 360;
/** The height of the system bars, the header and the card's padding. */
const RESERVED_HEIGHT = 140;

/** Opened only by the export flow, after the private-key warning. */
export function ClientQrCodeScreen({
  navigation,
  route,
}: ScreenProps<'ClientQrCode'>): ReactElement {
  const {clientId} = route.params;
  const client = useClient(clientId);
  const {exporter} = useRuntime();
  const configuration = useSecret(
    useCallback(
      () => exporter.readConfiguration(clientId),
      [exporter, clientId],
    ),
  );
  const {width, height} = useWindowDimensions();
  const size = Math.min(
    MAX_CODE_SIZE,
    width - 4 * GUTTER,
    height - RESERVED_HEIGHT,
  );

  if (configuration.errorCode !== null) {
    return (
      <Screen title={client.name}>
        <EmptyState
          icon="key-alert-outline"
          tone="error"
          {...errorText[configuration.errorCode]}>
          <Button
            icon="refresh"
            label={commonText.retry}
            onPress={configuration.retry}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={client.name}
      gap={16}
      footer={
        <Button label={commonText.done} onPress={() => navigation.goBack()} />
      }>
      <Card color="accentContainer" style={styles.card}>
        {configuration.value === null ? (
          <View style={[styles.placeholder, {height: size}]}>
            <Spinner size={28} />
            <Caption isCentered>{exportText.qrLoading}</Caption>
          </View>
        ) : (
          <QrCode
            value={configuration.value}
            label={exportText.qrLabel}
            size={size}
          />
        )}
      </Card>
      <View style={styles.instructions}>
        <AppText role="heading" variant="section" isCentered>
          {exportText.qrTitle}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {exportText.describeScan(getTunnelName(client))}
        </AppText>
      </View>
      <Notice tone="warning" icon="key-outline" {...exportText.qrNotice} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.statusCard},
  placeholder: {alignItems: 'center', justifyContent: 'center', gap: 12},
  instructions: {gap: 6, paddingHorizontal: GUTTER, paddingVertical: 4},
});
