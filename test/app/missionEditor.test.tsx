import { screen } from '@testing-library/react-native';

import { createReadyPhone, openTab, press, renderApp, typeInto } from '../support/renderApp';

async function openEditor(rowName: string | RegExp = 'Add mission') {
  const phone = await createReadyPhone();
  await phone.addMission();
  await renderApp(phone);
  await openTab('Missions');
  await press(rowName);
  return phone;
}

it('lists a new reps mission with its target, duration and reward', async () => {
  await openEditor();

  await typeInto('Name', 'Lunges');
  await press('Reps', 'radio');
  await typeInto('Target', '12');
  await press('Increase Reward');
  await press('Save');

  expect(screen.getByText('12 reps · 24 s · +6 min')).toBeOnTheScreen();
});

it('steps seconds by 15', async () => {
  await openEditor();

  await press('Increase Target');

  expect(screen.getByLabelText('Target')).toHaveDisplayValue('75');
});

it('shows each error at its field and keeps the draft', async () => {
  await openEditor();
  await typeInto('Target', '5');

  await press('Save');

  expect(screen.getByText('Give your mission a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 30 to 1800.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Target')).toHaveDisplayValue('5');
});

it('keeps a typed target when the type changes and changes back', async () => {
  await openEditor();
  await typeInto('Target', '90');

  await press('Reps', 'radio');
  await press('Timed', 'radio');

  expect(screen.getByLabelText('Target')).toHaveDisplayValue('90');
});

it('goes back without asking when nothing changed', async () => {
  await openEditor(/^Plank/);

  await press('Back');

  expect(screen.getByRole('heading', { name: 'Missions' })).toBeOnTheScreen();
});

it('keeps the draft when the discard is declined', async () => {
  await openEditor();
  await typeInto('Name', 'Lunges');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lunges');
});

it('keeps the stored mission when changes are discarded', async () => {
  await openEditor(/^Plank/);
  await typeInto('Name', 'Lunges');

  await press('Back');
  await press('Discard changes');

  expect(screen.getByRole('button', { name: 'Start Plank' })).toBeOnTheScreen();
});

it('deletes a mission after confirmation', async () => {
  await openEditor(/^Plank/);

  await press('Delete');
  await press('Delete mission');

  expect(screen.getByText('No missions yet.')).toBeOnTheScreen();
});

it('saves the draft on Retry after a failed write', async () => {
  const phone = await openEditor();
  await typeInto('Name', 'Lunges');
  phone.device.storage.store.setState({ mode: 'full' });
  await press('Save');
  phone.device.storage.store.setState({ mode: 'working' });

  await press('Retry');

  expect(screen.getByRole('button', { name: 'Start Lunges' })).toBeOnTheScreen();
});
