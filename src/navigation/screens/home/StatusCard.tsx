import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Rings} from 'src/components/graphics/Rings';
import type {IconName} from 'src/components/icons/Icon';
import {IconTile} from 'src/components/icons/IconTile';
import {Card} from 'src/components/layout/Card';
import {AppText} from 'src/components/text/AppText';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectSession} from 'src/redux/selectors';
import type {Session} from 'src/session/session';
import {RADII} from 'src/theme/metrics';
import {type ColorName, TONES, type Tone} from 'src/theme/palette';

import {StateChip} from './StateChip';
import {selectHeadline, selectSubtitle} from './statusText';

const RING_RADII = [58, 86, 116];

const APPEARANCES: Record<
  Session['state'],
  {tone: Tone; icon: IconName; dotColor: ColorName}
> = {
  idle: {tone: 'neutral', icon: 'access-point-off', dotColor: 'switchTrack'},
  starting: {tone: 'accent', icon: 'access-point', dotColor: 'accent'},
  active: {tone: 'accent', icon: 'access-point', dotColor: 'success'},
  stopping: {tone: 'neutral', icon: 'access-point', dotColor: 'warning'},
  error: {tone: 'neutral', icon: 'access-point-off', dotColor: 'error'},
  cleanupIncomplete: {
    tone: 'warning',
    icon: 'alert-outline',
    dotColor: 'warning',
  },
};

export function StatusCard(): ReactElement {
  const session = useAppSelector(selectSession);
  const headline = useAppSelector(selectHeadline);
  const subtitle = useAppSelector(selectSubtitle);
  const {tone, icon, dotColor} = APPEARANCES[session.state];

  return (
    <Card color={TONES[tone].container} style={styles.card}>
      <StateChip session={session} dotColor={dotColor} />
      <View style={styles.row}>
        <AppText
          testID="session-headline"
          accessibilityLiveRegion="polite"
          variant="title"
          style={styles.headline}>
          {headline}
        </AppText>
        <View style={styles.emblem}>
          <Rings
            radii={RING_RADII}
            color={TONES[tone].foreground}
            isPulsing={
              session.state === 'starting' || session.state === 'active'
            }
          />
          <IconTile
            isRound
            icon={icon}
            tone={tone}
            size={68}
            backgroundColor="background"
          />
        </View>
      </View>
      <AppText color="secondaryText">{subtitle}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: 20,
    paddingBottom: 18,
    borderRadius: RADII.statusCard,
  },
  // With large text the emblem wraps below the headline.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 6,
    rowGap: 32,
    marginTop: 22,
    marginBottom: 6,
  },
  headline: {zIndex: 1},
  emblem: {marginTop: -26, marginLeft: 'auto', marginRight: 14},
});
