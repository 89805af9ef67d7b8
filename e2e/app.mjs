import { expect } from '@playwright/test';

/** The app as a user meets it: controls by their visible names. */
export const drive = (page) => {
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const text = (words) => page.getByText(words).filter({ visible: true });
  const press = (name) => button(name).click();
  const tab = (name) => page.getByRole('tab', { name }).click();
  const save = async (name) => {
    await press('Save');
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  };
  const logCall = async (note) => {
    await press('Log a call');
    await field('Note').fill(note);
    await press('Save');
    await expect(button('All calls')).toBeVisible();
  };
  const addContact = async (name, fields) => {
    await tab('Contacts');
    await press('Add contact');
    for (const [label, value] of Object.entries({ Name: name, ...fields }))
      await field(label).fill(value);
    await save(name);
  };
  return { button, field, text, press, tab, save, logCall, addContact };
};
