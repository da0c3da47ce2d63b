import {CELLULAR_UPSTREAM} from 'dev/standIns/FakeSharingBackend';
import {TestPhone} from 'dev/standIns/TestPhone';
import {type Check, needsAttention, runChecks} from 'src/diagnostics/checks';
import {selectSnapshot} from 'src/redux/selectors';

let phone: TestPhone;

const listChecks = () => runChecks(selectSnapshot(phone.getState()));
const getCheck = (checkId: Check['id']) =>
  listChecks().find(({id}) => id === checkId);

describe('while sharing', () => {
  beforeEach(async () => {
    phone = await TestPhone.launchSharing('Laptop');
    phone.services.sharing.changeGroup({stationCount: 1});
    phone.services.sharing.emitTicks(1);
  });

  function reportDns(queryCount: number, failureCount: number) {
    phone.services.sharing.getTunnel().dns = {queryCount, failureCount};
    phone.services.sharing.emitTicks(1);
  }

  test('a healthy session needs no attention', () => {
    expect(listChecks().filter(needsAttention)).toEqual([]);
  });

  test('the group check names the actual band', () => {
    phone.services.sharing.changeGroup({frequencyMhz: 5745});

    expect(getCheck('group')?.title).toBe('The Wi-Fi network is on 5 GHz');
  });

  test('an empty 5 GHz group suggests 2.4 GHz', () => {
    phone.services.sharing.changeGroup({frequencyMhz: 5745, stationCount: 0});

    expect(getCheck('group')?.message).toContain('choose 2.4 GHz');
  });

  test('a device that joined without a tunnel is noticed', () => {
    phone.services.sharing.changeGroup({stationCount: 2});

    expect(getCheck('tunnels')?.title).toBe(
      '1 device is on the Wi-Fi without a tunnel',
    );
  });

  test('a lost upstream leads to network settings', () => {
    phone.services.sharing.setUpstream(null);

    expect(getCheck('upstream')).toMatchObject({
      status: 'problem',
      fix: 'network',
    });
  });

  test('a VPN leads to VPN settings', () => {
    phone.services.sharing.setUpstream({...CELLULAR_UPSTREAM, isVpn: true});

    expect(getCheck('vpn')).toMatchObject({status: 'warning', fix: 'vpn'});
  });

  test('occasional DNS failures are normal', () => {
    reportDns(200, 4);

    expect(getCheck('dns')?.status).toBe('ok');
  });

  test('frequent DNS failures are a warning', () => {
    reportDns(20, 12);

    expect(getCheck('dns')?.status).toBe('warning');
  });

  test('new DNS failures are noticed after many good lookups', () => {
    reportDns(5000, 0);
    phone.services.sharing.emitTicks(60);

    reportDns(5020, 20);

    expect(getCheck('dns')?.status).toBe('warning');
  });

  test('the DNS warning ends a minute after the failures', () => {
    reportDns(20, 20);
    phone.services.sharing.emitTicks(60);

    reportDns(30, 20);

    expect(getCheck('dns')?.status).toBe('ok');
  });

  test('the cause of a session that ended is shown', async () => {
    phone.services.sharing.reportFailure('GROUP_LOST');
    await phone.timer.advanceTime(0);

    expect(getCheck('lastFailure')?.message).toBe(
      'The Wi-Fi network was shut down.',
    );
  });

  test('restricted battery use leads to battery settings', async () => {
    phone.services.device.batteryUsage = 'restricted';

    await phone.runtime.deviceMonitor.refreshDevice();

    expect(getCheck('battery')).toMatchObject({
      status: 'problem',
      fix: 'battery',
    });
  });

  test('revoked notifications lead to their settings', async () => {
    phone.services.permissions.statuses.notifications = 'blocked';

    await phone.runtime.deviceMonitor.refreshDevice();

    expect(getCheck('permissions')).toMatchObject({
      status: 'problem',
      fix: 'notifications',
    });
  });
});

test('Wi-Fi that is turned off is found before Start', async () => {
  phone = await TestPhone.launch();
  phone.services.sharing.script.setNextResults('checkRadio', {
    kind: 'fail',
    code: 'WIFI_DISABLED',
  });

  await phone.runtime.deviceMonitor.refreshRadio();

  expect(getCheck('group')).toMatchObject({status: 'problem', fix: 'wifi'});
});
