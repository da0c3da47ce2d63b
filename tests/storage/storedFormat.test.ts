import fixture from 'dev/fixtures/storedFormat1.json';
import {TestPhone} from 'dev/standIns/TestPhone';
import {selectProfile} from 'src/redux/selectors';

// The fixture is what release 1.0 stored. Never edit it: every later release
// must open it.
const {schemaVersion: _schemaVersion, ...storedProfile} =
  fixture.records['tetherline.profile'];

const launchOnFixture = () =>
  TestPhone.launch(({records, secrets}) => {
    for (const [key, record] of Object.entries(fixture.records)) {
      records.entries.set(key, JSON.stringify(record));
    }
    for (const [ref, secret] of Object.entries(fixture.secrets)) {
      secrets.entries.set(ref, secret);
    }
  });

describe('stored format 1', () => {
  test('opens whole, with and without the optional limits', async () => {
    const phone = await launchOnFixture();

    expect(selectProfile(phone.getState())).toStrictEqual(storedProfile);
  });

  test('keeps every secret', async () => {
    const phone = await launchOnFixture();

    expect(Object.fromEntries(phone.services.secrets.entries)).toEqual(
      fixture.secrets,
    );
  });

  test('exports the configuration that the device already has', async () => {
    const phone = await launchOnFixture();

    expect(
      await phone.runtime.exporter.readConfiguration(
        phone.getClient('Laptop').id,
      ),
    ).toBe(fixture.laptopConfiguration);
  });

  test('recovers its interrupted session', async () => {
    const phone = await launchOnFixture();

    expect(phone.getState().session).toMatchObject({
      failure: {code: 'INTERRUPTED'},
    });
  });
});
