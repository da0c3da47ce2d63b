import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import {MAX_SAMPLE_COUNT, type TrafficSample} from 'src/session/traffic';
import {homeText} from 'src/text/home';
import {formatRate} from 'src/text/units';
import {usePalette} from 'src/theme/theme';

import {createLinePath} from './chartPath';

export const CHART_HEIGHT = 96;
/** 1 Mbps, so that keepalives do not look like heavy traffic. */
const MIN_SCALE_BYTES = 125_000;

type TrafficChartProps = {samples: TrafficSample[]};

/** Puts the newest value at the right edge, with zeros before the oldest. */
function padValues(values: number[]): number[] {
  return [
    ...Array<number>(MAX_SAMPLE_COUNT - values.length).fill(0),
    ...values,
  ];
}

export function TrafficChart({samples}: TrafficChartProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const downloads = padValues(samples.map(sample => sample.txBytes));
  const uploads = padValues(samples.map(sample => sample.rxBytes));
  const peakDownload = Math.max(...downloads);
  const peakUpload = Math.max(...uploads);
  const area = {
    width,
    top: 8,
    bottom: CHART_HEIGHT - 12,
    maxValue: Math.max(peakDownload, peakUpload, MIN_SCALE_BYTES),
  };
  const downloadPath = createLinePath(downloads, area);

  return (
    <View
      accessible
      role="img"
      aria-label={homeText.describeChart(
        formatRate(peakDownload),
        formatRate(peakUpload),
      )}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id="downloadFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.accent} stopOpacity={0.26} />
            <Stop offset="1" stopColor={palette.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>

        <Path
          d={`${downloadPath}V${CHART_HEIGHT}H0Z`}
          fill="url(#downloadFill)"
        />
        <Path
          d={createLinePath(uploads, area)}
          fill="none"
          stroke={palette.info}
          strokeWidth={2}
        />

        <Path
          d={downloadPath}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT},
});
