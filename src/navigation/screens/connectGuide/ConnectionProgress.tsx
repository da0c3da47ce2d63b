import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Pill} from 'src/components/buttons/Pill';
import {PausedNotice} from 'src/components/clients/PausedNotice';
import {Notice} from 'src/components/feedback/Notice';
import {Caption} from 'src/components/text/Caption';
import {useSnackbarAction} from 'src/hooks/useAction';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {useRuntime} from 'src/hooks/useRuntime';
import type {Client} from 'src/storage/profile';
import {guideProgressText, guideText} from 'src/text/guide';
import {usePalette} from 'src/theme/theme';

import {selectConnectionStage} from './connectionStage';

const STAGE_APPEARANCES = {
  disabled: {tone: 'warning', isPending: false, reachedCount: 0},
  notSharing: {tone: 'neutral', isPending: false, reachedCount: 0},
  starting: {tone: 'info', isPending: true, reachedCount: 0},
  waiting: {tone: 'info', isPending: true, reachedCount: 0},
  joined: {tone: 'info', isPending: true, reachedCount: 1},
  handshake: {tone: 'info', isPending: true, reachedCount: 2},
  noUpstream: {tone: 'neutral', isPending: false, reachedCount: 2},
  traffic: {tone: 'success', isPending: false, reachedCount: 3},
} as const;

type MilestonesProps = {reachedCount: number};

function Milestones({reachedCount}: MilestonesProps): ReactElement {
  const palette = usePalette();
  const {milestones} = guideText;
  return (
    <View
      accessible
      role="img"
      aria-label={guideText.labelMilestones(reachedCount, milestones.length)}
      style={styles.milestones}>
      {milestones.map((label, index) => {
        const isReached = index < reachedCount;
        const backgroundColor = isReached ? palette.success : palette.divider;
        return (
          <View key={label} style={styles.milestone}>
            <View style={[styles.bar, {backgroundColor}]} />
            <Caption color={isReached ? 'text' : 'secondaryText'}>
              {label}
            </Caption>
          </View>
        );
      })}
    </View>
  );
}

type ConnectionProgressProps = {client: Client};

export function ConnectionProgress({
  client,
}: ConnectionProgressProps): ReactElement {
  const {clients} = useRuntime();
  const stage = useAppSelector(state => selectConnectionStage(state, client));
  const enable = useSnackbarAction(() =>
    clients.setClientEnabled(client.id, true),
  );

  if (stage === 'paused') {
    return <PausedNotice client={client} />;
  }
  const {reachedCount, ...noticeProps} = STAGE_APPEARANCES[stage];
  return (
    <View testID="connection-progress" style={styles.progress}>
      <Notice
        {...noticeProps}
        {...guideProgressText[stage](client.name)}
        actions={
          stage === 'disabled' && (
            <Pill
              variant="primary"
              label={guideText.turnOn}
              isPending={enable.isPending}
              onPress={enable.run}
            />
          )
        }
      />
      <Milestones reachedCount={reachedCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 12},
  milestones: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  milestone: {flexGrow: 1, minWidth: '31%', gap: 5},
  bar: {height: 4, borderRadius: 2},
});
