import {type ReactElement, useSyncExternalStore} from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';

import type {SystemUi} from './systemUi';

type SystemStripProps = {systemUi: SystemUi};

/** Stands in for the notification shade. Its height never changes. */
export function SystemStrip({systemUi}: SystemStripProps): ReactElement {
  const notification = useSyncExternalStore(
    systemUi.subscribeToNotification,
    systemUi.getNotification,
  );

  return (
    <View
      role="complementary"
      aria-label="Android stand-ins"
      style={styles.strip}>
      {notification ? (
        <View
          role="group"
          aria-label="Notification"
          style={styles.notification}>
          {notification.hasProgressBar && (
            <ActivityIndicator
              aria-label="Notification progress"
              color={TEXT_COLOR}
            />
          )}
          <Pressable
            role="button"
            aria-label="Notification body"
            onPress={systemUi.tapNotification}
            style={styles.content}>
            <Text numberOfLines={1} style={[styles.text, styles.title]}>
              {notification.title}
            </Text>
            <Text numberOfLines={1} style={styles.text}>
              {notification.text}
            </Text>
          </Pressable>
          <Pressable
            role="button"
            aria-label="Notification Stop"
            onPress={systemUi.tapNotificationStop}
            style={styles.button}>
            <Text style={styles.text}>{notification.stopLabel}</Text>
          </Pressable>
        </View>
      ) : (
        <Text style={[styles.text, styles.content]}>
          {systemUi.backendName}
        </Text>
      )}
      <Pressable
        role="button"
        aria-label="Quick Settings tile"
        onPress={systemUi.tapTile}
        style={styles.button}>
        <Text style={styles.text}>Tile: {notification ? 'on' : 'off'}</Text>
      </Pressable>
    </View>
  );
}

const TEXT_COLOR = '#ffffff';

const styles = StyleSheet.create({
  strip: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    backgroundColor: '#202124',
  },
  notification: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  content: {flex: 1},
  text: {color: TEXT_COLOR, fontSize: 12},
  title: {fontWeight: 'bold'},
  button: {padding: 8, borderRadius: 8, backgroundColor: '#44474e'},
});
