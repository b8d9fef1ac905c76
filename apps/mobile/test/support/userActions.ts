import type { FakeBackend } from '@nightpin/dev/fake/fakeBackend';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './launchApp';

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function openTab(name: string | RegExp) {
  await pressControl('tab', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Moves a slider's thumb as a screen reader does; a negative `stepCount` lowers it. */
export function adjustSlider(label: string, stepCount: number) {
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  for (let step = 0; step < Math.abs(stepCount); step++) {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent });
  }
}

export async function openHotel(name: string) {
  await openTab('Explore');
  await pressButton('List');
  await pressButton(name);
}

export async function signIn(backend: FakeBackend, address: string) {
  await openTab('Account');
  await pressButton('Sign in');
  await fillField('Email address', address);
  await pressButton('Send code');
  await fillField('Sign-in code', backend.outbox.getLatestCode(address) ?? '');
}
