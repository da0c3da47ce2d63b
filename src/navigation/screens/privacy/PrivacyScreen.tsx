import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {IconName} from 'src/components/icons/Icon';
import {IconTile} from 'src/components/icons/IconTile';
import {Screen} from 'src/components/layout/Screen';
import {Section} from 'src/components/layout/Section';
import {RowGroup} from 'src/components/rows/RowGroup';
import {RowText} from 'src/components/rows/RowText';
import {privacyText} from 'src/text/privacy';
import type {Tone} from 'src/theme/palette';

type Fact = {icon: IconName; title: string; caption: string};

const PRIVACY_FACTS: Fact[] = [
  {icon: 'shield-lock-outline', ...privacyText.tunnel},
  {icon: 'web', ...privacyText.beyondPhone},
  {icon: 'key-outline', ...privacyText.keys},
  {icon: 'eye-off-outline', ...privacyText.noCollection},
];

const LIMIT_FACTS: Fact[] = [
  {icon: 'swap-vertical', ...privacyText.protocols},
  {icon: 'console', ...privacyText.ping},
  {icon: 'wall', ...privacyText.inbound},
  {icon: 'devices', ...privacyText.radio},
  {icon: 'chart-donut', ...privacyText.dataPlan},
];

type FactSectionProps = {title: string; facts: Fact[]; tone: Tone};

function FactSection({title, facts, tone}: FactSectionProps): ReactElement {
  return (
    <Section title={title} gap={0}>
      <RowGroup>
        {facts.map(({icon, ...text}) => (
          <View key={text.title} accessible style={styles.fact}>
            <IconTile icon={icon} tone={tone} size={40} />
            <RowText {...text} />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title={privacyText.title}>
      <FactSection
        title={privacyText.privacyTitle}
        facts={PRIVACY_FACTS}
        tone="accent"
      />
      <FactSection
        title={privacyText.limitsTitle}
        facts={LIMIT_FACTS}
        tone="info"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', gap: 14, paddingVertical: 14},
});
