import { databaseFiles } from './databaseFiles';
import { disk } from './disk';
import { appFiles } from './fileSystem';

/** The disk as a kill at this moment would leave it. */
export const takeSnapshot = () => ({ databases: databaseFiles.read(), files: appFiles.read() });

export const restoreSnapshot = ({ databases, files }) => {
  disk.mend();
  databaseFiles.replace(databases);
  appFiles.replace(files);
};

/** Does the work, and returns a snapshot from before each of its changes to the disk. */
export const snapshotEachStep = async (work) => {
  const snapshots = [];
  disk.beforeChange = () => snapshots.push(takeSnapshot());
  await work();
  disk.mend();
  return snapshots;
};
