import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {homeText} from 'src/text/home';
import type {Tone} from 'src/theme/palette';

import {ActionRow} from './ActionRow';

type DiagnosticsRowProps = {tone?: Tone};

export function DiagnosticsRow({tone}: DiagnosticsRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionRow
      isLink
      icon="pulse"
      tone={tone}
      title={homeText.diagnosticsTitle}
      caption={homeText.diagnosticsCaption}
      onPress={() => navigation.navigate('Diagnostics')}
    />
  );
}
