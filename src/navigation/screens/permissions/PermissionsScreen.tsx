import type {ReactElement} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {Screen} from 'src/components/layout/Screen';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {useAppSelector} from 'src/hooks/useAppSelector';
import {useRuntime} from 'src/hooks/useRuntime';
import {selectDevice} from 'src/redux/selectors';
import {permissionText} from 'src/text/permissions';

import {OrbitIllustration} from './OrbitIllustration';
import {PermissionAction} from './PermissionAction';
import {PermissionCard} from './PermissionCard';

/** In a lower window the illustration would push Grant off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 720;

/** The navigator replaces it with Home once every permission is granted. */
export function PermissionsScreen(): ReactElement {
  const {wifiPermissionKind} = useRuntime().services.permissions;
  const {permissions} = useAppSelector(selectDevice);
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  const remainingCount = Object.values(permissions).filter(
    status => status !== 'granted',
  ).length;
  const requestablePermissions = [
    {
      name: 'wifi',
      icon:
        wifiPermissionKind === 'location'
          ? 'map-marker-outline'
          : 'access-point',
      text: permissionText[wifiPermissionKind],
    },
    {
      name: 'notifications',
      icon: 'bell-outline',
      text: permissionText.notifications,
    },
  ] as const;

  return (
    <Screen backgroundColor="accentContainer" gap={10}>
      <View style={[styles.introduction, isIllustrated && styles.spacious]}>
        <AppText role="heading" variant="title" isCentered>
          {permissionText.title}
        </AppText>
        <Caption isCentered style={styles.subtitle}>
          {permissionText.subtitle}
        </Caption>
      </View>
      {isIllustrated && <OrbitIllustration />}
      {requestablePermissions.map(({name, icon, text}) => (
        <PermissionCard
          key={name}
          icon={icon}
          {...text}
          status={permissions[name]}
          action={
            <PermissionAction
              name={name}
              title={text.title}
              isBlocked={permissions[name] === 'blocked'}
            />
          }
        />
      ))}
      <PermissionCard
        icon="sync"
        {...permissionText.foregroundService}
        status="granted"
      />
      <View aria-live="polite" style={styles.progress}>
        {remainingCount > 0 && (
          <Caption isCentered>
            {permissionText.countRemaining(remainingCount)}
          </Caption>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignSelf: 'center',
    gap: 12,
    width: '100%',
    maxWidth: 320,
    marginVertical: 12,
  },
  spacious: {marginTop: 40, marginBottom: 0},
  subtitle: {marginHorizontal: 24},
  progress: {flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 12},
});
