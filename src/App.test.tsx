import { fireEvent, render, screen } from '@testing-library/react-native';

import { links } from '../test/phone/linking';
import App from './App';

jest.mock('@/map/atlas/AtlasSurface', () => jest.requireActual('../test/map/RecordingSurface'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));

const PATIENT = { timeout: 30_000 };
const press = async (name) => fireEvent.press(await screen.findByLabelText(name, {}, PATIENT));

test('denied camera or library access points to system settings', async () => {
  render(<App />);
  await screen.findByText('Add your first contact or place', {}, PATIENT);
  await press('Add contact');
  for (const [button, message] of [
    ['Take photo', 'Camera access is off'],
    ['Choose photo', 'Photo library access is off'],
  ]) {
    await press(button);
    await screen.findByText(message, {}, PATIENT);
    await press('Open settings');
  }
  await screen.findByLabelText('Take photo');
  expect(links.opened).toEqual(['app-settings:', 'app-settings:']);
}, 180_000);
