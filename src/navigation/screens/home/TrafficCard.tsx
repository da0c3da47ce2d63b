import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {CHART_HEIGHT, TrafficChart} from 'src/components/graphics/TrafficChart';
import {Icon} from 'src/components/icons/Icon';
import {Card} from 'src/components/layout/Card';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectTraffic} from 'src/redux/selectors';
import {homeText} from 'src/text/home';
import {formatBytes, splitRate} from 'src/text/units';
import {GUTTER} from 'src/theme/metrics';
import {TEXT_STYLES} from 'src/theme/typography';

const DIRECTIONS = {
  download: {
    icon: 'arrow-down',
    color: 'accent',
    rateKey: 'txRate',
    totalKey: 'txBytes',
  },
  upload: {
    icon: 'arrow-up',
    color: 'info',
    rateKey: 'rxRate',
    totalKey: 'rxBytes',
  },
} as const;

type RateFigureProps = {direction: keyof typeof DIRECTIONS};

function RateFigure({direction}: RateFigureProps): ReactElement {
  const {icon, color, rateKey, totalKey} = DIRECTIONS[direction];
  const rate = useAppSelector(state => selectTraffic(state)[rateKey]);
  const total = useAppSelector(state => selectTraffic(state)[totalKey]);
  const {value, unit} = splitRate(rate);

  return (
    <View accessible testID={direction} style={styles.figure}>
      <View style={styles.label}>
        <Icon name={icon} size={15} color={color} />
        <Caption>{homeText[direction]}</Caption>
      </View>
      <AppText variant="rate" testID={`${direction}-rate`}>
        {value}
        <AppText variant="label" color="secondaryText" style={styles.unit}>
          {`\u2002${unit}`}
        </AppText>
      </AppText>
      <Caption>{homeText.formatTotal(formatBytes(total))}</Caption>
    </View>
  );
}

function LiveChart(): ReactElement {
  const samples = useAppSelector(state => selectTraffic(state).samples);
  if (samples.length === 0) {
    return (
      <View style={styles.emptyChart}>
        <Caption isCentered>{homeText.emptyChart}</Caption>
      </View>
    );
  }
  return <TrafficChart samples={samples} />;
}

export function TrafficCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <RateFigure direction="download" />
        <RateFigure direction="upload" />
      </View>
      <LiveChart />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  emptyChart: {
    justifyContent: 'center',
    minHeight: CHART_HEIGHT,
    padding: GUTTER,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: GUTTER,
  },
  // Half the card each, or a row each when large text needs more.
  figure: {minWidth: '49%', maxWidth: '100%', paddingRight: 8},
  label: {flexDirection: 'row', alignItems: 'center', gap: 4},
  // Android applies a nested text's line height to the whole line.
  unit: {lineHeight: TEXT_STYLES.rate.lineHeight},
});
