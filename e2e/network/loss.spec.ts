import type {Testbed} from '../testbed/Testbed';
import {
  addBurstLoss,
  addRandomLoss,
  countLostPackets,
} from '../testbed/linkConditions';
import {
  expectIntactDownload,
  expectIntactUpload,
  expectUdpEcho,
} from './assertions';
import {expect, test} from './fixtures';

const CONDITIONS = [
  {
    name: '1% loss',
    byteCount: 20e6,
    addLoss: (testbed: Testbed) => addRandomLoss(testbed, 1),
  },
  {
    name: '5% loss',
    byteCount: 3e6,
    addLoss: (testbed: Testbed) => addRandomLoss(testbed, 5),
  },
  {
    name: 'a 30 ms outage every 1,000 packets',
    byteCount: 10e6,
    addLoss: (testbed: Testbed) => addBurstLoss(testbed, 1000, 30),
  },
];

const TRANSFERS = {
  downloads: expectIntactDownload,
  uploads: expectIntactUpload,
};

for (const {name, byteCount, addLoss} of CONDITIONS) {
  for (const [verb, expectIntactTransfer] of Object.entries(TRANSFERS)) {
    test(`${verb} intact with ${name}`, async ({testbed, laptop, internet}) => {
      await expectUdpEcho(laptop, internet);
      await addLoss(testbed);

      await expectIntactTransfer(laptop, internet, byteCount);

      expect(await countLostPackets(testbed)).toBeGreaterThan(20);
    });
  }
}
