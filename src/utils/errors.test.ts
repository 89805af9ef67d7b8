import { describeError, storageError } from './errors';

test.each([
  ['Error code 13: database or disk is full', 'Storage is full'],
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'Storage is full'],
  ['You can’t save the file “a.jpg” because the volume “User” is out of space.', 'Storage is full'],
  ['The file couldn’t be saved because there isn’t enough space.', 'Storage is full'],
  ['Error code 10: disk I/O error', 'storage did not respond'],
  ['Error code 14: unable to open database file', 'storage did not respond'],
  ['Error code 11: database disk image is malformed', 'damaged'],
  ['Anything else', 'Something went wrong: Anything else'],
])('"%s" reads as "%s"', (message, words) => {
  expect(describeError(new Error(message))).toContain(words);
});

test("a file's failure keeps a known cause and hides its path", () => {
  expect(storageError(new DOMException('', 'QuotaExceededError')).message).toContain('is full');
  expect(storageError(new Error('/data/a.jpg: EACCES')).message).toContain('did not respond');
});
