import type { ExportFiles } from '@/interfaces/deviceInterfaces';

// Time for the browser to start a download before its link expires.
const LINK_LIFETIME_MS = 10_000;

// Blobs keep the text out of the JavaScript heap.
const files = new Map<string, Blob[]>();

const download = (name: string): void => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(files.get(name), { type: 'text/csv;charset=utf-8' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
};

export const exportFiles: ExportFiles = {
  create(name) {
    const parts: Blob[] = [];
    files.set(name, parts);
    return { name, append: (text) => void parts.push(new Blob([text])) };
  },
  canShareTogether: () => true,
  share: async (names) => names.forEach(download),
  clear: () => files.clear(),
};
