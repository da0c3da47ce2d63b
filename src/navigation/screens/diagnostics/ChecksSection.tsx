import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Notice} from 'src/components/feedback/Notice';
import {Icon} from 'src/components/icons/Icon';
import {Section} from 'src/components/layout/Section';
import {RowGroup} from 'src/components/rows/RowGroup';
import {RowText} from 'src/components/rows/RowText';
import {needsAttention, runChecks} from 'src/diagnostics/checks';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectSnapshot} from 'src/redux/selectors';
import {diagnosticsText} from 'src/text/diagnostics';

import {FixPill} from './FixPill';

/** A notice for each check that needs attention, then a row for each other one. */
export function ChecksSection(): ReactElement {
  const checks = runChecks(useAppSelector(selectSnapshot));
  const failedChecks = [
    ...checks.filter(({status}) => status === 'problem'),
    ...checks.filter(({status}) => status === 'warning'),
  ];
  const otherChecks = checks.filter(check => !needsAttention(check));

  return (
    <View style={styles.checks}>
      {failedChecks.length === 0 && (
        <Notice tone="success" {...diagnosticsText.allClear} />
      )}
      {failedChecks.map(({id, status, title, message, fix}) => (
        <Notice
          key={id}
          tone={status === 'problem' ? 'error' : 'warning'}
          title={title}
          message={message}
          actions={fix && <FixPill fix={fix} />}
        />
      ))}
      <Section title={diagnosticsText.phoneSection} gap={0}>
        <RowGroup>
          {otherChecks.map(({id, status, title, message}) => (
            <View key={id} accessible style={styles.row}>
              {status === 'ok' ? (
                <Icon name="check-circle" color="success" />
              ) : (
                <Icon name="minus-circle-outline" color="secondaryText" />
              )}
              <RowText title={title} caption={message} />
            </View>
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  checks: {gap: 12},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
  },
});
