// The small library's people, places and calls, all made up.
import type { CallDirection } from '@/interfaces/recordInterfaces';

import type { CategoryName, GroupName } from './library';

export type Spot = [lat: number, lon: number, address?: string];

const STUDIO: Spot = [38.7139, -9.1502, 'Travessa do Farol 8, Lisbon'];

// prettier-ignore
export const PEOPLE: [name: string, group: GroupName, spot: Spot | null, notes: string][] = [
  ['Ana Reis', 'Friends', [38.7178, -9.1305, 'Rua das Andorinhas 12, Lisbon'], 'Third floor, green door. Has a rooftop with a view of the castle.'],
  ['Álvaro Pinto', 'Clients', [38.7369, -9.1427], 'Restoring a tile shop. Prefers calls before ten.'],
  ['Beatriz Nogueira', 'Work', STUDIO, 'Runs the studio. Birthday on 14 May.'],
  ['Duarte Valente', 'Work', STUDIO, 'Knows every printer in town.'],
  ['Émile Marchand', 'Work', STUDIO, 'Over from Lyon until the summer.'],
  ['Filipa Brandão', 'Family', [38.7985, -9.3862, 'Caminho das Camélias 3, Sintra'], 'Cousin. The spare key is with her.'],
  ['Gonçalo Matos', 'Climbing', [38.7872, -9.4395], 'Has the long rope and a van.'],
  ['Hannah Whitfield', 'Friends', [38.7012, -9.4231, 'Rua do Cais Velho 27, Cascais'], 'Swims at seven every morning. Vegetarian.'],
  ['Inês Carvalho', 'Neighbours', [38.7268, -9.1652], 'Waters the plants when we are away.'],
  ['João Tavares', 'Family', [38.7562, -9.2549], 'Uncle. Sunday lunch, first of the month.'],
  ['Kwame Mensah', 'Clients', [38.7686, -9.0998], 'Opening a second bakery by the river.'],
  ['Łukasz Nowak', 'Climbing', [38.6952, -9.3105], 'Boulders on Tuesdays and Thursdays.'],
  ['Marta Queirós', 'Friends', [41.1496, -8.611], 'Always has a sofa free in Porto.'],
  ['Noah Bennett', 'Friends', [51.5362, -0.1033], 'Met at the language class. Into jazz.'],
  ['Rui Simões', 'Neighbours', null, 'Electrician. Fixed the boiler in an hour.'],
  ['Жанна Коваль', 'Work', [38.7075, -9.3952], 'Translator. Quick with contracts.'],
  ['田中花子', 'Friends', [35.0211, 135.7538], 'Potter in Kyoto. Visit in the spring.'],
];

// prettier-ignore
export const PLACES: [name: string, category: CategoryName, rating: number, spot: Spot, note: string][] = [
  ['Tasca da Andorinha', 'Food', 5, [38.7118, -9.1291, 'Beco do Limoeiro 4, Lisbon'], 'Order the octopus. Six tables, so go at noon.'],
  ['Terraço Azul', 'Food', 4, [38.7215, -9.1461], 'The rooftop where we had Ana’s birthday.'],
  ['Café Maré Alta', 'Coffee', 5, [38.7045, -9.1772], 'Best flat white this side of town. Quiet after two.'],
  ['Lumina Roasters', 'Coffee', 4, [38.7482, -9.1412], 'Buy the beans, and sit in the courtyard.'],
  ['Livraria do Corvo', 'Shop', 4, [38.7302, -9.1348], 'Old maps in the back room.'],
  ['Oficina Roda Viva', 'Service', 3, [38.7012, -9.2068], 'Bicycle repairs. Closed on Mondays.'],
  ['Forno da Serra', 'Coffee', 5, [38.7968, -9.3905, 'Escadinhas do Musgo 2, Sintra'], 'Almond pastries, still warm at nine.'],
  ['Fern Valley Trail', 'Outdoors', 5, [38.7808, -9.4172], 'Two hours, shady all the way. Go early for the mist.'],
  ['Sunset Rocks', 'Outdoors', 4, [38.7276, -9.4712], 'Windy. Bring a blanket and a thermos.'],
  ['Peixaria do Farol', 'Food', 2, [38.6951, -9.4262], 'Lovely terrace, forgettable fish.'],
  ['Galeria Salinas', 'Other', 0, [38.6812, -9.1582], 'Hannah says the ceramics are worth the ferry.'],
  ['Vineyard Steps', 'Outdoors', 5, [41.1921, -7.5468], 'The whole valley from one bench.'],
  ['Dateline Dive Shack', 'Service', 4, [-16.8, 179.995], 'Soft coral, and yesterday is a short walk away.'],
  ['Yesterday Café', 'Coffee', 3, [-16.7903, -179.9815], 'Just across the line from the dive shack.'],
];

export interface ShowcaseCall {
  /** A name in PEOPLE, or none for an unknown number. */
  name?: string;
  daysAgo: number;
  direction?: CallDirection;
  minutes: number;
  note: string;
  followUp?: { inDays: number; isDone?: boolean };
}

// prettier-ignore
export const CALLS: ShowcaseCall[] = [
  { name: 'Ana Reis', daysAgo: 0.03, minutes: 12.4, note: 'Dinner on her rooftop on Friday. I bring dessert.', followUp: { inDays: 2 } },
  { name: 'Álvaro Pinto', daysAgo: 0.1, direction: 'incoming', minutes: 6.2, note: 'Happy with the drawings. Wants a quote for the shopfront.', followUp: { inDays: 4 } },
  { name: 'Gonçalo Matos', daysAgo: 0.95, direction: 'missed', minutes: 0, note: '' },
  { name: 'Filipa Brandão', daysAgo: 1.05, minutes: 24.7, note: 'The roof is finished. Lunch in Sintra once the rain stops.' },
  { name: 'Kwame Mensah', daysAgo: 3, minutes: 9.1, note: 'Lease signed. Send the floor plan before he meets the builder.', followUp: { inDays: -1 } },
  { daysAgo: 3.1, direction: 'incoming', minutes: 1.5, note: 'The framer: the prints are ready to collect.' },
  { name: 'Hannah Whitfield', daysAgo: 5, direction: 'incoming', minutes: 17.3, note: 'Starts the new job in March. Still has my wetsuit.' },
  { name: 'Beatriz Nogueira', daysAgo: 6.1, minutes: 4.8, note: 'Moved the review to Thursday.', followUp: { inDays: -4, isDone: true } },
  { name: 'Rui Simões', daysAgo: 9, minutes: 2.6, note: 'Can look at the doorbell next week, about €40.' },
  { name: 'Marta Queirós', daysAgo: 12.9, minutes: 41.2, note: 'Come up for São João. Book the train early.', followUp: { inDays: 12 } },
  { name: 'Gonçalo Matos', daysAgo: 16, minutes: 5.5, note: 'The sea cliffs on Saturday, if the wind drops.' },
  { name: 'Ana Reis', daysAgo: 21, direction: 'incoming', minutes: 8.9, note: 'Back from Madeira. Wants the name of our plumber.', followUp: { inDays: -19, isDone: true } },
  { name: 'João Tavares', daysAgo: 27.1, minutes: 15.6, note: 'The knee is much better. Ask about the old photos.' },
];
