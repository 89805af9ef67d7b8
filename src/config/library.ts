import type { Library } from '@/interfaces/deviceInterfaces';

/** The user's own library. The demo's bundle has another module in this one's place. */
export const LIBRARY: Library = { name: 'library' };
