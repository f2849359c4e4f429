import { installDraftServer } from '@test/fakes/draftServer';
import { createFakeLocation, POSITIONS } from '@test/fakes/location';
import { createFakeServices, type FakeServices } from '@test/fakeServices';
import { createDraft } from '@test/fixtures/drafts';
import { installBackButton, press } from '@test/interactions';
import { renderOpenDraft } from '@test/openDraft';
import { renderSignedInApp, restartApp } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_OPEN_DRAFT_COUNT } from '@/domain/assessment';
import { toCalendarDate } from '@/domain/calendarDate';

const findSection = (section: number) => screen.findByText(`Step ${section} of 6`);

async function answerFirstThreeSections() {
  await press('button', 'Start the assessment');
  await press('button', 'Next');
  await press('radio', 'Prison or jail');
  await press('radio', 'Already out');
  await press('button', /^Release date/);
  await fireEvent.changeText(screen.getByLabelText('Date'), toCalendarDate(new Date()));
  await press('button', 'Done');
  await press('button', 'Next');
  await press('button', /^County/);
  await press('radio', 'Ashe');
}

const getSentAnswers = ({ server }: FakeServices) =>
  server.getRequests('PUT /drafts').at(-1)?.body.answers;

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('saving', () => {
  it('resumes at section 3 with its answers after the app is killed', async () => {
    const services = createFakeServices({ county: null });
    installDraftServer(services.server);
    await renderSignedInApp(services);
    await answerFirstThreeSections();

    await restartApp(services);

    expect(await findSection(3)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'County, Ashe County' })).toBeOnTheScreen();
    await press('button', 'Back');
    expect(screen.getByRole('radio', { name: 'Already out' })).toBeChecked();
  });

  it('sends a draft that was started offline once the phone reconnects', async () => {
    const services = createFakeServices();
    installDraftServer(services.server);
    await renderSignedInApp(services);
    await screen.findByRole('button', { name: 'Start the assessment' });
    await act(() => services.network.setOnline(false));
    await answerFirstThreeSections();

    await act(() => services.network.setOnline(true));

    await waitFor(() => expect(getSentAnswers(services)?.county).toBe('Ashe'));
  });

  it('does not reopen an assessment that the user closed', async () => {
    const services = createFakeServices();
    await renderOpenDraft(services, 3);
    await press('button', 'Close');

    await restartApp(services);

    expect(await screen.findByRole('button', { name: /^Continue/ })).toBeOnTheScreen();
    expect(screen.queryByText('Step 3 of 6')).toBeNull();
  });

  it('distinguishes holding no documents from not answering', async () => {
    const services = createFakeServices();
    await renderOpenDraft(services, 5, { idDocuments: ['state_id'] });

    await press('checkbox', 'None of these');

    await waitFor(() => expect(getSentAnswers(services)?.idDocuments).toEqual([]));
  });
});

it('refuses a new draft at the draft limit', async () => {
  const services = createFakeServices();
  const drafts = Array.from({ length: MAX_OPEN_DRAFT_COUNT }, () => createDraft());
  installDraftServer(services.server, drafts);
  await renderSignedInApp(services);
  await screen.findByRole('button', { name: /^Continue/ });

  await press('button', /^New plan/);

  expect(await screen.findByText('You have 50 unfinished plans')).toBeOnTheScreen();
});

describe('navigation', () => {
  it('stays on a section whose required answer is missing', async () => {
    await renderOpenDraft(createFakeServices(), 4, { needs: [] });

    await press('button', 'Next');

    expect(screen.getByText('Pick at least one.')).toBeOnTheScreen();
  });

  it('does not submit on a double tap of Next in section 5', async () => {
    await renderOpenDraft(createFakeServices(), 5);
    const button = await screen.findByRole('button', { name: 'Next' });
    jest.useFakeTimers();

    await fireEvent.press(button);
    await fireEvent.press(button);

    expect(screen.getByText('Step 6 of 6')).toBeOnTheScreen();
  });

  it('opens a finished draft at a release date that has since passed', async () => {
    const answers = { releaseStatus: 'pre_release', releaseDate: '2020-01-01' } as const;

    await renderOpenDraft(createFakeServices(), 6, answers);

    expect(await screen.findByText(/^That date has passed/)).toBeOnTheScreen();
  });

  it("opens the previous section on Android's back button", async () => {
    const pressBackButton = installBackButton();
    await renderOpenDraft(createFakeServices(), 3);
    await findSection(3);

    await pressBackButton();

    expect(await findSection(2)).toBeOnTheScreen();
  });
});

describe('wording', () => {
  it('says "they" and "separation" for someone else leaving the military', async () => {
    const answers = { subjectType: 'client', transitionType: 'military' } as const;

    await renderOpenDraft(createFakeServices(), 2, answers);

    expect(await screen.findByText('Have they separated yet?')).toBeOnTheScreen();
    expect(screen.queryByText(/release/i)).toBeNull();
  });

  it('asks nothing about conviction or supervision for a military transition', async () => {
    await renderOpenDraft(createFakeServices(), 5, { transitionType: 'military' });

    expect(await screen.findByRole('checkbox', { name: 'DD-214' })).toBeOnTheScreen();
    expect(screen.queryByText(/conviction|supervision/i)).toBeNull();
  });

  it.each([
    ['chat', /^An AI will see your answers/],
    ['catalog', /^No AI will see your answers/],
  ] as const)('says before Submit who sees the answers for %s', async (planner, expectedText) => {
    await renderOpenDraft(createFakeServices({ planner }), 6);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('county from the device', () => {
  async function locateFrom(options: Parameters<typeof createFakeLocation>[0]) {
    const services = { ...createFakeServices(), location: createFakeLocation(options) };
    await renderOpenDraft(services, 3, { county: undefined });
    await press('button', 'Use my location');
  }

  it('selects the county of the position', async () => {
    await locateFrom({ position: POSITIONS.raleigh });

    expect(await screen.findByRole('button', { name: 'County, Wake County' })).toBeOnTheScreen();
  });

  it('leaves the choice to the user near a county line', async () => {
    await locateFrom({ position: POSITIONS.wakeDurhamBoundary });

    expect(await screen.findByRole('radio', { name: 'Durham County' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'County, Not chosen yet' })).toBeOnTheScreen();
  });

  it('explains a position outside North Carolina', async () => {
    await locateFrom({ position: POSITIONS.danville });

    expect(await screen.findByText(/North Carolina only/)).toBeOnTheScreen();
  });

  it('offers the list when permission is denied', async () => {
    await locateFrom({ permissionAfterRequest: 'denied' });

    expect(await screen.findByText(/pick your county instead/)).toBeOnTheScreen();
  });
});
