import type {SimulatedPhone} from 'dev/nativeModule/SimulatedPhone';
import type {FakeSharingBackend} from 'dev/standIns/FakeSharingBackend';
import type {FakeLifecycle} from 'dev/standIns/deviceStandIns';
import type {NotificationContent} from 'src/services/sharingBackend';

/** What Android shows outside the app: the notification and the tile. */
export type SystemUi = {
  backendName: string;
  getNotification(): NotificationContent | null;
  subscribeToNotification(listener: () => void): () => void;
  tapNotification(): void;
  tapNotificationStop(): void;
  tapTile(): void;
};

export function createSimulatedSystemUi(
  phone: SimulatedPhone,
  lifecycle: FakeLifecycle,
): SystemUi {
  const {service} = phone;
  return {
    backendName: `Real engine on ${phone.radio.ownerIp}`,
    getNotification: () => service.notification,
    subscribeToNotification(listener) {
      service.events.on('notificationChanged', listener);
      return () => service.events.off('notificationChanged', listener);
    },
    tapNotification: () => lifecycle.requestHome(),
    tapNotificationStop: () => phone.tapNotificationStop(),
    tapTile: () => phone.tapTile(),
  };
}

export function createFakeSystemUi(
  backend: FakeSharingBackend,
  lifecycle: FakeLifecycle,
): SystemUi {
  return {
    backendName: 'Scripted fake',
    getNotification: () => backend.notification,
    subscribeToNotification(listener) {
      backend.observeNotification = listener;
      return () => (backend.observeNotification = () => {});
    },
    tapNotification: () => lifecycle.requestHome(),
    tapNotificationStop: () => backend.tapNotificationStop(),
    tapTile: () => backend.tapTile(),
  };
}
