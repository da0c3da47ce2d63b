import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {AppText} from 'src/components/text/AppText';
import {commonText} from 'src/text/common';
import {GUTTER} from 'src/theme/metrics';

type ScreenHeaderProps = {
  title: string;
  hasBackButton: boolean;
  /** Actions, at the right. */
  children: ReactNode;
};

export function ScreenHeader({
  title,
  hasBackButton,
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          label={commonText.back}
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  withBackButton: {paddingLeft: 4},
  title: {flex: 1},
});
