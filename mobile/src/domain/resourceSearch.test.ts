import { createResource } from '@test/fixtures/resources';

import { searchResources } from './resourceSearch';

const resources = [
  createResource({ name: "St. Luke's House" }),
  createResource({ name: 'Idea Center', typeLabel: 'Public library', description: 'Books.' }),
  createResource({ name: 'License Office', typeLabel: 'DMV', description: 'Get a state ID.' }),
];

test.each([
  ['shelters', ["St. Luke's House"]],
  ['st lukes', ["St. Luke's House"]],
  ['I need a place to sleep', ["St. Luke's House"]],
  ['LIBRARIES', ['Idea Center']],
  ['libr', ['Idea Center']],
  ['get an I.D.', ['License Office']],
  ['.*(', []],
])('"%s" matches %j', (text, expectedNames) => {
  expect(searchResources(resources, text).map(({ name }) => name)).toEqual(expectedNames);
});
