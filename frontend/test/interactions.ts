import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type Name = string | RegExp;

export async function pressButton(name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectRadio(name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function selectTab(name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function fillField(label: Name, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The tab bar's items have the role "button" on iOS and "tab" on Android. */
export async function openTab(label: Name): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(label));
}

/** Returns a function that presses Android's back button. Call it before rendering. */
export function mockBackButton(): () => Promise<unknown> {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => void handlers.delete(handler) };
  });
  return () => act(() => [...handlers].reverse().some((handler) => handler({} as never)));
}
