import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedField } from '../useScrollToFocusedField';

const VIEWPORT_HEIGHT = 200;

afterEach(() => jest.restoreAllMocks());

/** Returns the scroll view's `scrollTo`. */
async function showKeyboard(field: { y: number; height: number }) {
  const scrollView = { getInnerViewRef: () => ({}), scrollTo: jest.fn() };
  const measureLayout = jest.fn((_view, onSuccess) => onSuccess(0, field.y, 300, field.height));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
  await renderHook(() =>
    useScrollToFocusedField({ current: scrollView as never }, VIEWPORT_HEIGHT),
  );
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

it('scrolls a covered field into view', async () => {
  expect(await showKeyboard({ y: 300, height: 50 })).toHaveBeenCalledWith({ y: 182 });
});

it('does not scroll for a field that is in view', async () => {
  expect(await showKeyboard({ y: 30, height: 50 })).not.toHaveBeenCalled();
});

it('keeps the top of a field that is taller than the viewport in view', async () => {
  expect(await showKeyboard({ y: 30, height: 250 })).toHaveBeenCalledWith({ y: 30 });
});
