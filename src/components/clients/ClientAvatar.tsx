import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconTile} from 'src/components/icons/IconTile';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {selectClientStatus} from 'src/redux/clientSelectors';
import type {Client} from 'src/storage/profile';
import type {ColorName} from 'src/theme/palette';
import {usePalette} from 'src/theme/theme';

import {DEVICE_APPEARANCES} from './deviceTypes';

type ClientAvatarProps = {
  client: Client;
  backgroundColor?: ColorName;
};

/** The device's icon, with a green dot while it is connected. */
export function ClientAvatar({
  client,
  backgroundColor,
}: ClientAvatarProps): ReactElement {
  const palette = usePalette();
  const isConnected = useAppSelector(
    state => selectClientStatus(state, client) === 'connected',
  );
  const {icon, tone} = DEVICE_APPEARANCES[client.deviceType];

  return (
    <View>
      <IconTile
        icon={icon}
        tone={client.enabled ? tone : 'neutral'}
        backgroundColor={backgroundColor}
      />
      {isConnected && (
        <View
          style={[
            styles.dot,
            {backgroundColor: palette.success, borderColor: palette.background},
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 15,
    height: 15,
    borderWidth: 2.5,
    borderRadius: 8,
  },
});
