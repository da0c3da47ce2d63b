import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {useIsMotionReduced} from 'src/hooks/useIsMotionReduced';
import {selectAppPhase} from 'src/redux/selectors';
import {usePalette} from 'src/theme/theme';

import type {RouteParams} from './routes';
import {ChooseClientScreen} from './screens/chooseClient/ChooseClientScreen';
import {ClientDetailScreen} from './screens/clientDetail/ClientDetailScreen';
import {AddClientScreen} from './screens/clientForm/AddClientScreen';
import {EditClientScreen} from './screens/clientForm/EditClientScreen';
import {ClientLimitsScreen} from './screens/clientLimits/ClientLimitsScreen';
import {ClientQrCodeScreen} from './screens/clientQrCode/ClientQrCodeScreen';
import {ClientsScreen} from './screens/clients/ClientsScreen';
import {ConnectGuideScreen} from './screens/connectGuide/ConnectGuideScreen';
import {DiagnosticsScreen} from './screens/diagnostics/DiagnosticsScreen';
import {ReportScreen} from './screens/diagnostics/ReportScreen';
import {HomeScreen} from './screens/home/HomeScreen';
import {LaunchScreen} from './screens/launch/LaunchScreen';
import {PermissionsScreen} from './screens/permissions/PermissionsScreen';
import {PrivacyScreen} from './screens/privacy/PrivacyScreen';
import {SettingsScreen} from './screens/settings/SettingsScreen';
import {useDeletedClientCleanup, useHomeRequests} from './useNavigationRules';

const Stack = createStackNavigator<RouteParams>();

/** Each phase has its own screens, so Back never leads to an earlier phase. */
export function RootNavigator(): ReactElement {
  const phase = useSelector(selectAppPhase);
  const isMotionReduced = useIsMotionReduced();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const {background} = usePalette();
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );
  useHomeRequests(navigationRef);
  useDeletedClientCleanup(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && {animation: 'none'}),
        }}>
        {phase === 'launch' && (
          <Stack.Screen name="Launch" component={LaunchScreen} />
        )}
        {phase === 'permissions' && (
          <Stack.Screen name="Permissions" component={PermissionsScreen} />
        )}
        {phase === 'main' && (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Clients" component={ClientsScreen} />
            <Stack.Screen name="AddClient" component={AddClientScreen} />
            <Stack.Screen name="EditClient" component={EditClientScreen} />
            <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
            <Stack.Screen name="ClientQrCode" component={ClientQrCodeScreen} />
            <Stack.Screen name="ClientLimits" component={ClientLimitsScreen} />
            <Stack.Screen name="ChooseClient" component={ChooseClientScreen} />
            <Stack.Screen name="ConnectGuide" component={ConnectGuideScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
