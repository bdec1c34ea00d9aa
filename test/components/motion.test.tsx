import {act, renderHookAsync} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {useAnimatedNumber} from '../../src/hooks/useAnimatedNumber';
import {MotionProvider, TRANSITION_MILLISECONDS} from '../../src/theme/motion';

jest.useFakeTimers();

async function changeNumberFromZeroToTen(isMotionReduced: boolean) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
  const {result, rerenderAsync} = await renderHookAsync(useAnimatedNumber, {
    initialProps: 0,
    wrapper: MotionProvider,
  });
  await rerenderAsync(10);
  return result;
}

it('eases a number to its target', async () => {
  const result = await changeNumberFromZeroToTen(false);
  expect(result.current).toBeLessThan(10);

  await act(() => jest.advanceTimersByTimeAsync(2 * TRANSITION_MILLISECONDS));

  expect(result.current).toBe(10);
});

it('sets a number at once when the system reduces motion', async () => {
  const result = await changeNumberFromZeroToTen(true);

  expect(result.current).toBe(10);
});
