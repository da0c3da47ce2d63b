import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionIcon} from 'src/components/icons/ActionIcon';
import type {IconName} from 'src/components/icons/Icon';
import {Card} from 'src/components/layout/Card';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {homeText} from 'src/text/home';
import type {ColorName} from 'src/theme/palette';

import type {Step, StepStatus} from './steps';

const STATUS_ICONS: Record<StepStatus, {icon?: IconName; color: ColorName}> = {
  waiting: {icon: 'circle-outline', color: 'switchTrack'},
  running: {color: 'accent'},
  ended: {icon: 'check-circle-outline', color: 'secondaryText'},
  done: {icon: 'check-circle', color: 'success'},
  failed: {icon: 'close-circle', color: 'error'},
};

type StepListProps = {
  steps: Step[];
  children?: ReactNode;
};

export function StepList({steps, children}: StepListProps): ReactElement {
  return (
    <Card style={styles.card}>
      {steps.map(({label, status, detail}) => (
        <View
          key={label}
          accessible
          testID={`step-${status}`}
          aria-live={status === 'running' ? 'polite' : 'off'}
          style={styles.step}>
          <ActionIcon
            {...STATUS_ICONS[status]}
            size={20}
            isPending={status === 'running'}
          />
          <View style={styles.text}>
            <AppText
              variant={status === 'running' ? 'label' : 'body'}
              color={status === 'waiting' ? 'secondaryText' : 'text'}>
              {label}
            </AppText>
            <Caption color={status === 'failed' ? 'error' : 'secondaryText'}>
              {detail ?? homeText.stepStatuses[status]}
            </Caption>
          </View>
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 13},
  step: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
