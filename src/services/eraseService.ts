import { withDatabase } from '@/database/connection';
import { compact, removeEverything } from '@/database/libraryQueries';
import { exportFiles } from '@/device/exportFiles';
import { photoFiles } from '@/device/photoFiles';

import { forgetCamera } from './cameraService';
import { resumePendingCall } from './dialService';
import { changeRecords, seedCategories } from './libraryService';
import { syncReminders } from './reminderService';
import { resetSettings } from './settingsService';

/** Erases the records, then all that goes with them. After a failure it is safe to run again. */
export const deleteAllData = async (): Promise<void> => {
  await changeRecords(async (db) => {
    await removeEverything(db);
    await seedCategories(db);
  });
  // One step's failure must not leave the other steps' data behind.
  const results = await Promise.allSettled([
    photoFiles.clear(),
    (async () => exportFiles.clear())(),
    withDatabase(compact),
    resumePendingCall(),
    syncReminders(),
    forgetCamera(),
    resetSettings(),
  ]);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
};
