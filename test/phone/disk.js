/** Thrown from `beforeChange`, it means that storage is full. Any other error is a plain fault. */
export const DISK_FULL = new Error('write failed: ENOSPC (No space left on device)');

/** What the database, the file system and the photo libraries all write to. */
export const disk = {
  /** Hears `('write' | 'sync' | 'move' | 'delete', path)` first, and throws to refuse it. */
  beforeChange: () => {},
  /** Refuses all that takes space. */
  fill() {
    disk.beforeChange = (kind) => {
      if (kind === 'write') throw DISK_FULL;
    };
  },
  mend() {
    disk.beforeChange = () => {};
  },
};
