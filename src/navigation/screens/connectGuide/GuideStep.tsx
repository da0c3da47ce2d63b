import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from 'src/components/icons/Icon';
import {NumberBadge} from 'src/components/icons/NumberBadge';
import {Card} from 'src/components/layout/Card';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {guideText} from 'src/text/guide';
import type {StepText} from 'src/text/platformSteps';

type GuideStepProps = StepText & {
  stepNumber: number;
  title: string;
  children?: ReactNode;
};

export function GuideStep({
  stepNumber,
  title,
  instruction,
  commands = [],
  tips = [],
  children,
}: GuideStepProps): ReactElement {
  return (
    <View style={styles.step}>
      <NumberBadge value={stepNumber} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText
            role="heading"
            aria-label={guideText.labelStep(stepNumber, title)}
            variant="row">
            {title}
          </AppText>
          <AppText>{instruction}</AppText>
        </View>
        {commands.map(command => (
          <Card key={command} color="surface" style={styles.command}>
            <AppText variant="code">{command}</AppText>
          </Card>
        ))}
        {children}
        {tips.map(tip => (
          <View key={tip} style={styles.tip}>
            <Icon name="lightbulb-outline" size={16} color="warning" />
            <Caption style={styles.tipText}>{tip}</Caption>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: 12},
  content: {flex: 1, gap: 8},
  text: {gap: 2, marginTop: 2},
  command: {paddingHorizontal: 12, paddingVertical: 10, borderRadius: 12},
  tip: {flexDirection: 'row', gap: 6},
  tipText: {flex: 1},
});
