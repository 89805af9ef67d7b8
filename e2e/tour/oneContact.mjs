import { attachPhone } from '../callsPhone.mjs';

const NAME = 'Maria Guadalupe de Albuquerque Wolfeschlegelsteinhausenbergerdorff';

/** A contact with long texts, from the editor to its pin and its calls. */
export const oneContact = async (app, stop) => {
  const { page, press, tab, field, text, button, heading } = app;
  const phone = await attachPhone(page);
  await page.goto('/');
  await press('Add contact');
  await stop('new contact', field('Name'));
  await field('Phone').fill('12');
  await press('Save');
  await stop('contact with mistakes', text('Enter a name.'));
  await press('Back');
  await stop('discard question', text('Discard what you typed?'));
  await press('Keep editing');
  await field('Name').fill(NAME);
  await field('Phone').fill('+351 21 555 0100');
  await press('Add another number');
  await field('Phone 2').fill('+49 (30) 555-0100');
  await field('E-mail').fill('maria.wolfeschlegelsteinhausenbergerdorff@example.com');
  await field('New group').fill('Neighbours from the old street in Lisbon');
  await field('Notes').fill('Third floor, green door.\nHas a rooftop with a view of the castle.');
  await app.choosePhotos('public/icon.png');
  await field('Location').fill('Rua Augusta 100, Lisbon');
  await press('Keep as address and pick on map');
  await stop('point picker', text('near Lisbon'));
  await press('Use this point');
  await app.save(NAME);
  await stop('contact', heading(NAME));
  await press('Delete');
  await stop('delete question', text('Their calls and follow-ups stay'));
  await press('Cancel');

  await press('Log a call');
  await field('Note').fill('Dinner on her rooftop on Friday. I bring dessert.');
  await press('Tomorrow');
  await stop('new call', text('Outcome'));
  await press('Save');
  await press('All calls');
  await stop('calls of a contact', heading('Today'));
  await press(/Dinner on her rooftop/);
  await stop('call entry', button('Mark done'));
  await press(/Show on map/);
  await stop('contact’s pin', button('Open'));
  await press('Call');
  await stop('which number', text('Which number?'));
  await press('+351 21 555 0100');
  await phone.takeCall();
  await phone.hangUp();
  await stop('log this call', text('Log this call'));
  await press('Save');
  await tab('Calls');
  await press('Dialer');
  await stop('dialer', button('#'));
  await press('Choose contact');
  await stop('contact picker', button(/Maria Guadalupe/).first());
};
