import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from 'src/components/text/AppText';

type SectionProps = {
  title: string;
  children: ReactNode;
  gap?: number;
};

export function Section({
  title,
  children,
  gap = 8,
}: SectionProps): ReactElement {
  return (
    <View style={[styles.section, {gap}]}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: 10},
});
