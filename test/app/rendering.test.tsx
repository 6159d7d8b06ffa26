import { screen } from '@testing-library/react-native';

import { joinChallenge } from '../../src/app/actions/joinChallenge';
import { startSpendSession } from '../../src/app/actions/spending';
import {
  createReadyPhone,
  openTab,
  passSeconds,
  press,
  renderApp,
  simulate,
  waitMs,
} from '../support/renderApp';

/** The content of each `Text` that has rendered since the last test step. */
const mockRenderedTexts: unknown[] = [];
let mockIsChartLibraryEvaluated = false;

jest.mock('../../src/common/components/Text', () => {
  const actual = jest.requireActual('../../src/common/components/Text');
  return {
    Text(props) {
      mockRenderedTexts.push(props.children);
      return actual.Text(props);
    },
  };
});

jest.mock('victory-native/lib/components/victory-bar', () => {
  mockIsChartLibraryEvaluated = true;
  return jest.requireActual('victory-native/lib/components/victory-bar');
});

it('does not evaluate the chart library at launch', async () => {
  await renderApp(await createReadyPhone({ balance: 10 }));

  expect(mockIsChartLibraryEvaluated).toBe(false);
});

it('re-renders only the time during a run', async () => {
  const phone = await createReadyPhone();
  await phone.addMission();
  await renderApp(phone);
  await press('Start Plank');
  mockRenderedTexts.length = 0;

  await passSeconds(phone, 10);

  expect(mockRenderedTexts.sort()).toEqual(['0:50', 'Finish in 0:50', 'left of 1:00']);
});

it.each(['Home', 'Missions'])(
  're-renders no mission row on %s for a minute tick',
  async (tabName) => {
    const phone = await createReadyPhone({ balance: 10 });
    await phone.addMission({ name: 'Plank' });
    await phone.run(startSpendSession);
    await renderApp(phone);
    await openTab(tabName);
    mockRenderedTexts.length = 0;

    await simulate(() => phone.device.blocker.recordUsageMinute());

    expect(mockRenderedTexts).toContain('Spending · 1 min used');
    expect(mockRenderedTexts).not.toContain('Plank');
  },
);

it('mounts only the first rows of 500 missions', async () => {
  const phone = await createReadyPhone();
  for (let index = 0; index < 500; index++) await phone.addMission({ name: `Mission ${index}` });
  await renderApp(phone);

  await openTab('Missions');

  expect(screen.getAllByText(/^Mission \d+$/).length).toBeLessThan(30);
});

describe('in the background', () => {
  it('runs no timer during a mission run', async () => {
    const phone = await createReadyPhone();
    await phone.addMission();
    await renderApp(phone);
    await press('Start Plank');

    await simulate(() => phone.device.lifecycle.setForeground(false));
    await waitMs(2000);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('runs no timer for a challenge deadline', async () => {
    const phone = await createReadyPhone();
    await phone.run((deps) => joinChallenge(deps, 'any3In1'));
    await renderApp(phone);
    await openTab('Challenges');

    await simulate(() => phone.device.lifecycle.setForeground(false));
    await waitMs(2000);

    expect(jest.getTimerCount()).toBe(0);
  });
});
