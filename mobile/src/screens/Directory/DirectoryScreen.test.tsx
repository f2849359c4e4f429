import { installResourceServer, openDirectory } from '@test/directory';
import { createFakeLocation, POSITIONS } from '@test/fakes/location';
import { createErrorResponse } from '@test/fakes/server';
import { createFakeServices } from '@test/fakeServices';
import { createResource } from '@test/fixtures/resources';
import { press } from '@test/interactions';
import { restartApp } from '@test/renderApp';
import { getAccount, restartSession } from '@test/session';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Profile } from '@/api/generated/schema';
import { listSavedCounties } from '@/api/resources/useCountyResources';

const NC_ONLY_MESSAGE = 'Resources are available for North Carolina only';

const clinic = createResource({
  name: 'Oak Clinic',
  categories: ['health'],
  lat: 35.8,
  lng: -78.64,
});
const resources = [
  clinic,
  createResource({ name: 'Pine Shelter', phone: null }),
  createResource({ name: 'Elm Veteran Home', veteranFocused: true }),
  createResource({ name: 'Durham Shelter', county: 'Durham' }),
  createResource({ name: 'State Hotline', county: null, isStatewide: true, address: null }),
  createResource({
    name: 'Entry Line',
    resourceType: 'coordinated_entry',
    county: null,
    serviceCounties: ['Wake'],
    phone: '919-555-0142',
  }),
];

function createServices(
  profile: Partial<Profile> = {},
  location: Parameters<typeof createFakeLocation>[0] = {},
) {
  const services = { ...createFakeServices(profile), location: createFakeLocation(location) };
  installResourceServer(services, resources, [clinic]);
  return services;
}

async function searchFor(text: string) {
  await screen.findByText('Oak Clinic');
  await fireEvent.changeText(screen.getByLabelText('Search for help'), text);
}

describe('county', () => {
  test('a position outside North Carolina shows the message with a county picker', async () => {
    await openDirectory(
      createServices({}, { permission: 'granted', position: POSITIONS.danville }),
    );

    expect(await screen.findByText(NC_ONLY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Alamance' })).toBeOnTheScreen();
  });

  test('a profile without a county opens the picker and saves the choice', async () => {
    const services = createServices({ county: null });
    await openDirectory(services);

    await press('radio', 'Alamance');

    await waitFor(() =>
      expect(services.server.getRequests('PUT /profile')[0]?.body.county).toBe('Alamance'),
    );
  });

  test('with permission, the position selects the county and gives distances', async () => {
    await openDirectory(createServices({ county: 'Durham' }, { permission: 'granted' }));

    expect(await screen.findByRole('button', { name: /^Oak Clinic.*1\.4\smi/ })).toBeOnTheScreen();
  });

  test('a denied permission falls back to the picker', async () => {
    await openDirectory(createServices({}, { permissionAfterRequest: 'denied' }));

    await press('button', 'Show distances');

    expect(await screen.findByText(/^Location is off/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Alamance' })).toBeOnTheScreen();
  });

  test('a failed position falls back to the picker', async () => {
    const services = createServices();
    services.location.getPosition.mockRejectedValue(new Error('location is unavailable'));
    await openDirectory(services);

    await press('button', 'Show distances');

    expect(await screen.findByText(/^We couldn't find where you are/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Alamance' })).toBeOnTheScreen();
  });

  test('an uncertain county is not used until it is confirmed', async () => {
    const position = POSITIONS.wakeDurhamBoundary;
    await openDirectory(createServices({ county: 'Dare' }, { permission: 'granted', position }));
    await screen.findByText(/near a county line/);
    expect(screen.getByRole('button', { name: /^Dare County/ })).toBeOnTheScreen();

    await press('button', 'Yes');

    expect(screen.getByRole('button', { name: /^(Wake|Durham) County/ })).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('a category filters the list without a request', async () => {
    const services = createServices();
    await openDirectory(services);
    await screen.findByText('Pine Shelter');

    await press('radio', 'Health');

    expect(screen.queryByText('Pine Shelter')).toBeNull();
    expect(services.server.getRequests('GET /resources')).toHaveLength(1);
  });

  test('a veteran starts filtered and can show everything', async () => {
    await openDirectory(createServices({ isVeteran: true }));
    await screen.findByText('1 place in Wake County');

    await press('button', 'Show all');

    expect(screen.getByText('3 places in Wake County')).toBeOnTheScreen();
  });

  test('the serving group is collapsed until pressed', async () => {
    await openDirectory(createServices());
    await screen.findByText('Oak Clinic');
    expect(screen.queryByText('State Hotline')).toBeNull();

    await press('button', /^Also serves Wake County/);

    expect(await screen.findByText('State Hotline')).toBeOnTheScreen();
  });

  test('an empty county offers statewide lines and 211', async () => {
    await openDirectory(createServices({ county: 'Tyrrell' }));

    expect(await screen.findByText('State Hotline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call 211' })).toBeOnTheScreen();
  });

  test('a shelter without a phone dials the coordinated-entry line', async () => {
    const services = createServices();
    await openDirectory(services);

    await press('button', /^Call Entry Line/);

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:+19195550142');
  });

  test('the map counts the results that have no pin', async () => {
    await openDirectory(createServices());

    await press('tab', 'Map');

    expect(await screen.findByText('2 have no pin on the map')).toBeOnTheScreen();
  });
});

describe('search and offline use', () => {
  test('online, the server answers a search that the saved copy cannot', async () => {
    await openDirectory(createServices());

    await searchFor('docter');

    expect(await screen.findByText('1 match')).toBeOnTheScreen();
  });

  test('a failed search falls back to the saved copy', async () => {
    const services = createServices();
    await openDirectory(services);
    await screen.findByText('Oak Clinic');
    services.server.handle('GET /resources', () => createErrorResponse(503, 'unavailable'));

    await searchFor('pine');

    await screen.findByText('Saved copy');
    expect(screen.getByText('Pine Shelter')).toBeOnTheScreen();
  });

  test('after an offline restart, the saved copy is searchable', async () => {
    const services = createServices();
    await openDirectory(services);
    await screen.findByText('Oak Clinic');
    await act(() => services.network.setOnline(false));
    await restartApp(services);
    await press('tab', 'Directory');

    await searchFor('pine');

    expect(screen.getByText('Saved copy')).toBeOnTheScreen();
    expect(screen.getByText('1 match')).toBeOnTheScreen();
  });

  test('only the five newest counties stay saved', async () => {
    const services = createServices();
    await openDirectory(services);
    await screen.findByText('Oak Clinic');

    for (const county of ['Alamance', 'Alexander', 'Alleghany', 'Anson', 'Ashe']) {
      await press('button', /County, change$/);
      await press('radio', county);
      await screen.findByText(`None listed in ${county} County`);
    }

    const { queryClient } = getAccount(await restartSession(services));
    expect(listSavedCounties(queryClient)).toEqual([
      'Ashe',
      'Anson',
      'Alleghany',
      'Alexander',
      'Alamance',
    ]);
  });

  test('offline, an unsaved county offers the saved ones', async () => {
    const services = createServices();
    await openDirectory(services);
    await screen.findByText('Oak Clinic');
    await act(() => services.network.setOnline(false));
    await press('button', /^Wake County/);

    await press('radio', 'Alamance');

    expect(await screen.findByText('Open saved Wake County')).toBeOnTheScreen();
  });
});
