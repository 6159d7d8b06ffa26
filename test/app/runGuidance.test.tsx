import { screen } from '@testing-library/react-native';

import { joinChallenge } from '../../src/app/actions/joinChallenge';
import { addTemplate } from '../../src/app/actions/missions';
import { TEMPLATES } from '../../src/app/lib/templates';
import { TIMED_MISSION } from '../support/createPhone';
import { createReadyPhone, passSeconds, press, renderApp, renderRun } from '../support/renderApp';

describe('before the effort', () => {
  it('says that the daily cap will reduce the reward', async () => {
    await renderRun(TIMED_MISSION, await createReadyPhone({ balance: 88 }));

    expect(screen.getByText('Your daily cap limits this to +2 of 5 min.')).toBeOnTheScreen();
  });

  it('says that a cap will reduce a bonus that this run earns', async () => {
    const phone = await createReadyPhone({ balance: 80 });
    await phone.run((deps) => joinChallenge(deps, 'any3In1'));
    await phone.complete({ rewardMinutes: 1 });
    await phone.complete({ rewardMinutes: 1 });

    await renderRun(TIMED_MISSION, phone);

    expect(
      screen.getByText('Your daily cap limits the challenge bonus to +3 of 8 min.'),
    ).toBeOnTheScreen();
  });

  it('shows a safety line for a physical mission', async () => {
    await renderRun(TIMED_MISSION);

    expect(screen.getByText(/stop if anything hurts/)).toBeOnTheScreen();
  });
});

describe('with a nearly full bank', () => {
  async function renderRunWithBalance(balance: number) {
    const phone = await createReadyPhone({ balance });
    phone.device.advanceToMidnight();
    return renderRun(TIMED_MISSION, phone);
  }

  it('says how much of the reward fits', async () => {
    await renderRunWithBalance(118);

    expect(screen.getByText('Your bank has room for +2 of these 5 min.')).toBeOnTheScreen();
  });

  it('says that a run without a reward still counts', async () => {
    await renderRunWithBalance(120);

    expect(
      screen.getByText('Your bank is full. This still counts for your streak.'),
    ).toBeOnTheScreen();
  });

  it('names the bank cap in the toast', async () => {
    await passSeconds(await renderRunWithBalance(118), 60);

    await press('Finish');

    expect(screen.getByRole('alert')).toHaveTextContent(/\+2 min earned.*Bank cap reached/);
  });
});

it('says that leaving the app pauses a timed run', async () => {
  await renderRun(TIMED_MISSION);

  expect(screen.getByText(/^Leaving the app pauses the timer/)).toBeOnTheScreen();
});

it('shows the instructions of a template mission', async () => {
  const phone = await createReadyPhone();
  await phone.run((deps) => addTemplate(deps, TEMPLATES[0]));
  await renderApp(phone);

  await press('Start Box breathing');

  expect(screen.getByText(/^In for four/)).toBeOnTheScreen();
});
