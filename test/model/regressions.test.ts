import { resetAllData } from '../../src/app/actions/settings';
import { startSpendSession } from '../../src/app/actions/spending';
import { listBalanceSources } from '../../src/app/db/ledgerLines';
import { BlockerError } from '../../src/app/services/Blocker';
import { createOnboardedPhone } from '../support/createPhone';

describe('when a reset could not remove the open monitor', () => {
  async function createPhoneWithOrphanedMonitor() {
    const phone = await createOnboardedPhone({ balance: 1 });
    await phone.run(startSpendSession);
    jest
      .spyOn(phone.device.blocker, 'disableBlocking')
      .mockRejectedValue(new BlockerError('failed', 'disableBlocking failed'));
    await phone.run(resetAllData);
    return phone;
  }

  it('posts no empty notification after a credit', async () => {
    const phone = await createPhoneWithOrphanedMonitor();
    await phone.complete({ rewardMinutes: 5 });

    phone.device.spendMinutesInBlockedApp(1);

    expect(phone.listNotifications()).toEqual([]);
  });

  it('credits a run even if the monitor cannot be stopped either', async () => {
    const phone = await createPhoneWithOrphanedMonitor();
    jest
      .spyOn(phone.device.blocker, 'stopMonitor')
      .mockRejectedValue(new BlockerError('failed', 'stopMonitor failed'));

    await phone.complete({ rewardMinutes: 5 });

    expect(phone.listDeltas()).toEqual([5]);
  });
});

it('finds the sources of a full bank behind credits that were trimmed to nothing', async () => {
  const phone = await createOnboardedPhone({ balance: 118 });
  phone.device.advanceToMidnight();
  await phone.complete({ rewardMinutes: 5 });
  await phone.complete({ rewardMinutes: 5 });

  const sources = await phone.runTask(({ db }) => listBalanceSources(db, 120));

  expect(sources.map((source) => source.earnedMinutes)).toEqual([2, 28, 30, 30, 30]);
});
