import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {DATA_SCALE, SPEED_SCALE, formatLimit} from 'src/clients/limitsForm';
import {Section} from 'src/components/layout/Section';
import {ActionRow} from 'src/components/rows/ActionRow';
import {RowGroup} from 'src/components/rows/RowGroup';
import type {Client} from 'src/storage/profile';
import {clientDetailText} from 'src/text/clientDetail';

type LimitsSectionProps = {client: Client};

export function LimitsSection({client}: LimitsSectionProps): ReactElement {
  const navigation = useNavigation();
  const {speedLimitBitsPerSecond, dataLimitBytes} = client;
  const openLimits = (): void =>
    navigation.navigate('ClientLimits', {clientId: client.id});

  return (
    <Section title={clientDetailText.limits} gap={0}>
      <RowGroup>
        <ActionRow
          isLink
          icon="speedometer"
          title={clientDetailText.speedLimit}
          caption={
            speedLimitBitsPerSecond === undefined
              ? clientDetailText.noLimit
              : formatLimit(speedLimitBitsPerSecond, SPEED_SCALE)
          }
          onPress={openLimits}
        />
        <ActionRow
          isLink
          icon="chart-donut"
          title={clientDetailText.dataLimit}
          caption={
            dataLimitBytes === undefined
              ? clientDetailText.noLimit
              : clientDetailText.describeDataLimit(
                  formatLimit(dataLimitBytes, DATA_SCALE),
                )
          }
          onPress={openLimits}
        />
      </RowGroup>
    </Section>
  );
}
