import Constants from 'expo-constants';

import { createNativeServer } from './server';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

function getUrl({ apiUrl, hostUri }: { apiUrl: string; hostUri?: string }) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  Object.assign(Constants.expoConfig!, { hostUri });
  return createNativeServer().url;
}

it.each(['', 'http://api.example.com'])('a release build refuses the address "%s"', (apiUrl) => {
  expect(() => getUrl({ apiUrl })).toThrow('EXPO_PUBLIC_API_URL must be an https address');
});

it('a release build accepts an https address', () => {
  expect(getUrl({ apiUrl: 'https://api.example.com' })).toBe('https://api.example.com');
});

it("a development bundle defaults to the bundler's host", () => {
  expect(getUrl({ apiUrl: '', hostUri: '192.0.2.7:8081' })).toBe('http://192.0.2.7:8000');
});
