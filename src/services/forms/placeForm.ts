import { z } from 'zod';

import type { Place } from '@/interfaces/recordInterfaces';
import { t } from '@/translations/i18n';

import { LIMITS, nameRule, noteRule, photoRule } from './fieldRules';
import { locationRule, toLocationDraft } from './locationForm';

export const MAX_RATING = 5;

export const placeForm = z.object({
  name: nameRule(LIMITS.name),
  categoryId: z.string().min(1, t('invalid.categoryMissing')),
  rating: z
    .int(t('invalid.rating'))
    .min(0, t('invalid.rating'))
    .max(MAX_RATING, t('invalid.rating')),
  note: noteRule,
  photos: z
    .array(photoRule)
    .max(LIMITS.photos, t('invalid.tooManyPhotos', { limit: LIMITS.photos })),
  location: locationRule.transform((location, context) => {
    if (location) return location;
    context.addIssue({ code: 'custom', path: ['search'], message: t('invalid.location.missing') });
    return z.NEVER;
  }),
  visitedAt: z.iso.date(t('invalid.date')).nullable(),
});

export type PlaceDraft = z.input<typeof placeForm>;

export const toPlaceDraft = (place: Partial<Place>): PlaceDraft => ({
  name: place.name ?? '',
  categoryId: place.categoryId ?? '',
  rating: place.rating ?? 0,
  note: place.note ?? '',
  photos: place.photoUris?.map((name) => ({ name })) ?? [],
  location: toLocationDraft(place.location),
  visitedAt: place.visitedAt ?? null,
});
