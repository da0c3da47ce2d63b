import {TestPhone} from 'dev/standIns/TestPhone';
import {filterClients} from 'src/components/clients/filterClients';

const NAMES = ['Zoë’s laptop', 'Steam Deck (old)', '日本語'];

test.each([
  ['', NAMES],
  ["  ZOE'S ", ['Zoë’s laptop']],
  ['deck steam', ['Steam Deck (old)']],
  ['(old', ['Steam Deck (old)']],
  ['10.66.0.4', ['日本語']],
  ['tv', []],
])('the query "%s" finds %j', async (query, expectedNames) => {
  const phone = await TestPhone.launchWithClients(...NAMES);

  const matches = filterClients(phone.getClients(), query);

  expect(matches.map(client => client.name)).toEqual(expectedNames);
});
