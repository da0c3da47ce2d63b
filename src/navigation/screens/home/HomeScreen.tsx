import type {ReactElement} from 'react';

import {IconButton} from 'src/components/buttons/IconButton';
import {Screen} from 'src/components/layout/Screen';
import type {ScreenProps} from 'src/navigation/routes';
import {commonText} from 'src/text/common';
import {settingsText} from 'src/text/settings';

import {HomeLinks} from './HomeLinks';
import {SessionButton} from './SessionButton';
import {SessionDetails} from './SessionDetails';
import {StatusCard} from './StatusCard';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  return (
    <Screen
      title={commonText.appName}
      hasBackButton={false}
      headerAction={
        <IconButton
          isFilled
          icon="cog-outline"
          label={settingsText.title}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={<SessionButton />}>
      <StatusCard />
      <SessionDetails />
      <HomeLinks />
    </Screen>
  );
}
