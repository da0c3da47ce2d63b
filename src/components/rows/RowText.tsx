import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import type {ColorName} from 'src/theme/palette';

type RowTextProps = {
  title: string;
  caption?: string;
  titleColor?: ColorName;
};

/** The title and caption that fill the middle of a row. */
export function RowText({
  title,
  caption,
  titleColor,
}: RowTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <AppText variant="row" color={titleColor}>
        {title}
      </AppText>
      {caption !== undefined && <Caption>{caption}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 1},
});
