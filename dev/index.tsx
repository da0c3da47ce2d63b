/** The dev entry: renders the same App as index.ts, on stand-ins. */
import {registerRootComponent} from 'expo';
import {getRandomValues} from 'expo-crypto';
import {type ReactElement, Suspense, use} from 'react';
import {Platform, StyleSheet, Text, View} from 'react-native';

import {App} from 'src/App';
import {createRuntime} from 'src/runtime/createRuntime';

import {SystemStrip} from './browser/SystemStrip';
import {type DevApp, launchInBrowser} from './browser/launchInBrowser';
import {createStandInServices} from './standIns/createStandInServices';
import {systemTimer} from './standIns/timers';

async function launchOnPhone(): Promise<DevApp> {
  console.info('On a phone, the dev entry runs on the scripted fake.');
  const services = createStandInServices(systemTimer, byteCount =>
    getRandomValues(new Uint8Array(byteCount)),
  );
  return {runtime: createRuntime(services), systemUi: null};
}

const launch = (
  Platform.OS === 'web' ? launchInBrowser() : launchOnPhone()
).catch((error: Error) => error);

function LaunchedApp(): ReactElement {
  const app = use(launch);
  if (app instanceof Error) {
    return (
      <Text role="alert" style={styles.message}>
        {app.message}
      </Text>
    );
  }
  return (
    <View style={styles.fill}>
      {app.systemUi && <SystemStrip systemUi={app.systemUi} />}
      <View testID="app" style={styles.fill}>
        <App runtime={app.runtime} />
      </View>
    </View>
  );
}

function DevRoot(): ReactElement {
  const fallback = (
    <Text style={styles.message}>
      Loading. The first build of the engine can take a few minutes.
    </Text>
  );
  return (
    <Suspense fallback={fallback}>
      <LaunchedApp />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  message: {padding: 24},
});

registerRootComponent(DevRoot);
