import surface from './surface';

export default { surface } as const;
