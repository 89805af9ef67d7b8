import { findPlace, queryPlaces, removePlace, storePlaces } from '@/database/placeQueries';
import { findSummary } from '@/database/summaries';
import { newId } from '@/device/system';
import type { Place } from '@/interfaces/recordInterfaces';

import { track } from './analyticsService';
import { parseForm } from './forms/fieldRules';
import { placeForm, type PlaceDraft } from './forms/placeForm';
import { changeRecords, reader } from './libraryService';
import { commitWithPhotos, removePhotos } from './photoService';

export const getPlace = reader(findPlace);
export const getPlaceSummary = reader((db, id: string) => findSummary(db, 'place', id));
export const listPlaces = reader(queryPlaces);

/** Adds a place, or changes the one with `id`. */
export const savePlace = async (draft: PlaceDraft, id = newId()): Promise<Place> => {
  const { photos, ...fields } = parseForm(placeForm, draft);
  const saved = await commitWithPhotos(photos, (photoUris) =>
    changeRecords(async (db) => {
      const previous = await findPlace(db, id);
      const now = new Date().toISOString();
      const createdAt = previous?.createdAt ?? now;
      const place = { ...fields, id, photoUris, createdAt, updatedAt: now };
      await storePlaces(db, [place]);
      return { record: place, previousPhotos: previous?.photoUris ?? [] };
    }),
  );
  track('place_saved');
  return saved;
};

export const deletePlace = async (id: string): Promise<void> =>
  removePhotos(
    await changeRecords(async (db) => {
      const place = await findPlace(db, id);
      await removePlace(db, id);
      return place?.photoUris ?? [];
    }),
  );
