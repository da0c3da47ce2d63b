import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from 'src/components/text/AppText';
import {useElapsedText} from 'src/hooks/useElapsedText';
import type {Session} from 'src/session/session';
import {commonText} from 'src/text/common';
import {homeText} from 'src/text/home';
import {formatDuration} from 'src/text/time';
import {RADII} from 'src/theme/metrics';
import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

type StateChipProps = {
  session: Session;
  dotColor: ColorName;
};

export function StateChip({session, dotColor}: StateChipProps): ReactElement {
  const palette = usePalette();
  const stateLabel = homeText.states[session.state];
  const duration = useElapsedText(
    session.state === 'active' ? session.startedAt : null,
    formatDuration,
  );

  return (
    <View
      accessible
      testID="session-state"
      role="status"
      aria-live="polite"
      // Without the duration, which would be announced every minute.
      aria-label={stateLabel}
      style={[styles.chip, {backgroundColor: palette.background}]}>
      <View style={[styles.dot, {backgroundColor: palette[dotColor]}]} />
      <AppText aria-hidden variant="chip">
        {duration === null
          ? stateLabel
          : commonText.joinFacts(stateLabel, duration)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    // Above the rings.
    zIndex: 1,
  },
  dot: {width: 8, height: 8, borderRadius: 4},
});
