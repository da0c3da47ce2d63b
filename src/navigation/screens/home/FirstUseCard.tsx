import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Pill} from 'src/components/buttons/Pill';
import {PillRow} from 'src/components/buttons/PillRow';
import {NumberBadge} from 'src/components/icons/NumberBadge';
import {Card} from 'src/components/layout/Card';
import {AppText} from 'src/components/text/AppText';
import {fixText} from 'src/text/errors';
import {homeText} from 'src/text/home';

export function FirstUseCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        {homeText.firstUse.title}
      </AppText>
      {homeText.firstUse.steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <NumberBadge value={index + 1} />
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
      <PillRow>
        <Pill
          variant="primary"
          icon="plus"
          label={fixText.addClient}
          onPress={() => navigation.navigate('AddClient')}
        />
      </PillRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingBottom: 12},
  step: {flexDirection: 'row', gap: 10},
  stepText: {flex: 1, marginTop: 3},
});
