import { act, render, screen } from '@testing-library/react-native';

import CoarseImageryHint from './CoarseImageryHint';

jest.useFakeTimers();

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('shows briefly, and never again', async () => {
  const first = render(<CoarseImageryHint />);
  await wait(100);
  expect(screen.getByRole('alert')).toHaveTextContent(/imagery is coarse/);
  await wait(6000);
  expect(screen.queryByRole('alert')).toBeNull();
  first.unmount();

  render(<CoarseImageryHint />);
  await wait(100);
  expect(screen.queryByRole('alert')).toBeNull();
});
