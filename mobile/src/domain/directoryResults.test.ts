import { POSITIONS } from '@test/fakes/location';
import { createResource } from '@test/fixtures/resources';

import { buildDirectoryResults, NO_FILTERS } from './directoryResults';

type Options = Partial<Parameters<typeof buildDirectoryResults>[0]>;

function getNames(options: Options) {
  const { primary, serving } = buildDirectoryResults({
    county: 'Wake',
    countyResources: [],
    matches: null,
    filters: NO_FILTERS,
    position: null,
    ...options,
  });
  return [primary, serving].map((entries) => entries.map(({ resource }) => resource.name));
}

const hotline = createResource({ name: 'Hotline', county: null, isStatewide: true });

test('orders by usefulness, then by distance, with unknown distances last', () => {
  const countyResources = [
    createResource({ name: 'Library', typeRank: 40, lat: 35.78, lng: -78.64 }),
    createResource({ name: 'Unmapped' }),
    createResource({ name: 'Far', lat: 35.9, lng: -78.5 }),
    createResource({ name: 'Near', lat: 35.79, lng: -78.65 }),
  ];

  const [primary] = getNames({ countyResources, position: POSITIONS.raleigh });

  expect(primary).toEqual(['Near', 'Far', 'Unmapped', 'Library']);
});

test('puts resources based elsewhere in the serving group', () => {
  const countyResources = [hotline, createResource({ name: 'Local' })];

  expect(getNames({ countyResources })).toEqual([['Local'], ['Hotline']]);
});

test('keeps a better statewide match above a local one', () => {
  const matches = [createResource({ name: 'Local', relevance: 1 }), { ...hotline, relevance: 2 }];

  expect(getNames({ matches })).toEqual([['Hotline', 'Local'], []]);
});

test('offers the serving group when a search has no match', () => {
  const countyResources = [hotline, createResource()];

  expect(getNames({ countyResources, matches: [] })).toEqual([[], ['Hotline']]);
});

test('drops the veteran filter from the serving group when nothing else is left', () => {
  const filters = { ...NO_FILTERS, isVeteranOnly: true };

  expect(getNames({ countyResources: [hotline], filters })).toEqual([[], ['Hotline']]);
});
