import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Section} from 'src/components/layout/Section';
import {RowGroup} from 'src/components/rows/RowGroup';
import {RowText} from 'src/components/rows/RowText';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectTraffic} from 'src/redux/selectors';
import type {DropCounters} from 'src/services/sharingBackend';
import {diagnosticsText, dropText} from 'src/text/diagnostics';

const COUNTER_NAMES = Object.keys(dropText) as (keyof DropCounters)[];

type DropRowProps = {counterName: keyof DropCounters};

function DropRow({counterName}: DropRowProps): ReactElement {
  const count = useAppSelector(
    state => selectTraffic(state).drops[counterName],
  );
  const {title, message} = dropText[counterName];
  return (
    <View accessible testID={counterName} style={styles.row}>
      <RowText title={title} caption={message} />
      <AppText
        variant="row"
        color={count === 0 ? 'secondaryText' : 'text'}
        style={styles.count}>
        {count.toLocaleString()}
      </AppText>
    </View>
  );
}

export function DropsSection(): ReactElement {
  return (
    <Section title={diagnosticsText.dropsSection} gap={2}>
      <Caption>{diagnosticsText.dropsHint}</Caption>
      <RowGroup>
        {COUNTER_NAMES.map(name => (
          <DropRow key={name} counterName={name} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 16, paddingVertical: 12},
  count: {minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums']},
});
