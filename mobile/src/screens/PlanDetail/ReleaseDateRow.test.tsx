import { createPlan, createStep } from '@test/fixtures/plans';
import { chooseDate, press } from '@test/interactions';
import { getDate, renderHome } from '@test/planScreens';
import { screen } from '@testing-library/react-native';

async function chooseReleaseDate(dayOffset: number) {
  await renderHome([createPlan({ releaseDate: getDate(10), steps: [createStep()] })]);
  await press('button', /^Open plan/);
  await press('button', /^Release date/);
  await chooseDate(/^New date/, getDate(dayOffset));
}

test('suggests a new plan when the release date moves into the past', async () => {
  await chooseReleaseDate(-1);

  expect(screen.getByText(/A new plan may fit better/)).toBeOnTheScreen();
});

test('suggests nothing for a change of a few days', async () => {
  await chooseReleaseDate(14);

  expect(screen.queryByText(/A new plan may fit better/)).toBeNull();
});
