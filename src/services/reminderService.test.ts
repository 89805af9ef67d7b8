import { deleteCall, getCall, saveCall } from './callService';
import { deleteContact, saveContact } from './contactService';
import { toCallDraft } from './forms/callForm';
import { toContactDraft } from './forms/contactForm';
import { openLibrary } from './libraryService';
import { remindersWillAlert, syncReminders } from './reminderService';

const mockSystem = { isAllowed: true, alerts: new Map() };
jest.mock('@/device/notifier', () => ({
  notifier: {
    ask: async () => undefined,
    isAllowed: async () => mockSystem.isAllowed,
    list: async () => [...mockSystem.alerts.values()],
    schedule: async (alert) => mockSystem.alerts.set(alert.id, alert),
    withdraw: async (id) => mockSystem.alerts.delete(id),
  },
}));

const followUpIn = (hours, contactId = null) =>
  saveCall({
    ...toCallDraft({ number: '5550100', contactId }),
    dueAt: new Date(Date.now() + hours * 3_600_000).toISOString(),
  });
const scheduled = async () => {
  await syncReminders();
  return [...mockSystem.alerts.values()];
};

beforeEach(async () => {
  await openLibrary();
  Object.assign(mockSystem, { isAllowed: true, alerts: new Map() });
});

test('the soonest 60 are scheduled again when the system forgets them', async () => {
  const ids = [];
  for (let hours = 1; hours <= 100; hours++) ids.push(await followUpIn(hours));
  await scheduled();
  mockSystem.alerts.clear();
  expect((await scheduled()).map(({ callId }) => callId)).toEqual(ids.slice(0, 60));
});

test('check 7: with permission denied a reminder is stored, and alerts once it is granted', async () => {
  mockSystem.isAllowed = false;
  const id = await followUpIn(1);
  expect(await scheduled()).toEqual([]);
  expect(remindersWillAlert.getState()).toBe(false);
  expect((await getCall(id)).reminder.state).toBe('scheduled');
  mockSystem.isAllowed = true;
  expect(await scheduled()).toMatchObject([{ callId: id }]);
});

test("a deleted contact's name leaves its notification, and a deleted call's is withdrawn", async () => {
  const contact = await saveContact(toContactDraft({ name: 'Ana' }));
  const id = await followUpIn(1, contact.id);
  expect(await scheduled()).toMatchObject([{ title: 'Follow up with Ana' }]);
  await deleteContact(contact.id);
  expect(await scheduled()).toMatchObject([{ title: 'Follow up with 5550100' }]);
  await deleteCall(id);
  expect(await scheduled()).toEqual([]);
});

test('a follow-up in the past is refused', async () => {
  await expect(followUpIn(-1)).rejects.toThrow('Choose a time in the future.');
});
