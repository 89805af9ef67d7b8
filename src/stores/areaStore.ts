import { create } from 'zustand';

import type { AreaChoice } from '@/interfaces/queryInterfaces';

/** The one area that Contacts, Places and Calls are narrowed to. */
export const useAreaChoice = create<AreaChoice>(() => ({ kind: 'anywhere' }));

export const chooseArea = (choice: AreaChoice): void => useAreaChoice.setState(choice, true);

export const clearArea = (): void => chooseArea({ kind: 'anywhere' });
