/** A new library: each empty tab, and everything under Settings. */
export const firstRun = async ({ page, press, tab, field, text }, stop) => {
  await page.goto('/');
  await stop('empty map', text('Add your first contact or place'));
  await press('Map style');
  await stop('map style', text('Satellite'));
  await press('Cancel');
  await tab('Contacts');
  await stop('empty contacts', text('No contacts yet'));
  await tab('Places');
  await stop('empty places', text('Save a place from the map'));
  await tab('Calls');
  await stop('empty calls', text('No calls yet'));

  await tab('Settings');
  await stop('settings', text('Default map style'));
  await press('Groups and categories');
  await press('Add group');
  await press('Save');
  await stop('group with no name', text('Enter a name.'));
  await field('Name').fill('Neighbours from the old street in Lisbon');
  await press('Save');
  await stop('groups and categories', text('Neighbours from the old street'));
  await press('Edit Coffee');
  await stop('category', text('Museum'));
  await press('Cancel');
  await press('Back');
  await press('Export CSV');
  await stop('export', text('contacts.csv'));
  await press('Back');
  await press('Licences');
  await stop('licences', text('Map data'));
  await press('Back');
  await press('Delete all data');
  await stop('delete all data', field('Type DELETE to confirm'));
  await field('Type DELETE to confirm').fill('DELETE');
  await press('Delete');
  await stop('toast', text('All data has been deleted.'));
};
