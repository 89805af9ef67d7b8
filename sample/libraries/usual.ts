import { sampleLibrary } from './sampleLibrary';

export const LIBRARY = sampleLibrary('usual');
