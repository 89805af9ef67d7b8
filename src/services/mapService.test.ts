import { saveContact } from './contactService';
import { toContactDraft } from './forms/contactForm';
import { openLibrary } from './libraryService';
import { searchLibrary } from './mapService';

test('a record that is saved between two keystrokes is found by the second', async () => {
  await openLibrary();
  expect(await searchLibrary('an', 5)).toEqual([]);
  await saveContact(toContactDraft({ name: 'Ana' }));
  expect(await searchLibrary('ana', 5)).toMatchObject([{ name: 'Ana' }]);
});
