import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Rings} from 'src/components/graphics/Rings';
import type {IconName} from 'src/components/icons/Icon';
import {IconTile} from 'src/components/icons/IconTile';
import {AppText} from 'src/components/text/AppText';
import {useIsWindowShort} from 'src/hooks/useIsWindowShort';
import {TONES, type Tone} from 'src/theme/palette';

const RING_RADII = [60, 84];

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  isPending?: boolean;
  children?: ReactNode;
};

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  isPending = false,
  children,
}: EmptyStateProps): ReactElement {
  const isWindowShort = useIsWindowShort();
  return (
    <View style={styles.container}>
      {!isWindowShort && (
        <View style={styles.emblem}>
          <Rings
            radii={RING_RADII}
            color={TONES[tone].foreground}
            isPulsing={isPending}
          />
          <IconTile isRound icon={icon} tone={tone} size={68} />
        </View>
      )}
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="section" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 0.8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingVertical: 16,
  },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 170,
    height: 170,
  },
  text: {gap: 8, width: '100%', maxWidth: 300},
});
