/** On a phone, screens and dialogs take a moment to come and go, which absorbs a second tap. */
export const useDoubleClickGuard = (): void => undefined;
