import { createPlan, createStep } from '@test/fixtures/plans';
import { createResource } from '@test/fixtures/resources';

import { getLinkedResources, groupStepsBySection } from './planSections';

test.each([
  ['incarceration', 'beforeRelease'],
  ['military', 'beforeSeparation'],
] as const)('a plan for %s starts with %s and omits empty phases', (transitionType, firstKey) => {
  const steps = [createStep({ phase: 'm6' }), createStep(), createStep({ isBeforeRelease: true })];

  const sections = groupStepsBySection(createPlan({ transitionType, steps }));

  expect(sections.map(({ key }) => key)).toEqual([firstKey, 'h72', 'm6']);
});

test("linked resources keep the step's order and omit an unknown id", () => {
  const [first, second] = [createResource(), createResource({ active: false })];
  const step = createStep({ resourceIds: [second.id, 'unknown', first.id] });

  expect(getLinkedResources({ resources: [first, second] }, step)).toEqual([second, first]);
});
