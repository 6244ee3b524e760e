import createConfig from '@/app.config';

function createConfigWith(environment: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...environment });
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

describe.each([{ NODE_ENV: 'production' }, { BUILD_TYPE: 'release' }])(
  'a build with %j',
  (release) => {
    it.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
      'is refused when API_URL is %j',
      (apiUrl) => {
        expect(() => createConfigWith({ ...release, API_URL: apiUrl })).toThrow('API_URL');
      },
    );

    it('embeds API_URL when it is HTTPS', () => {
      expect(
        createConfigWith({ ...release, API_URL: 'https://api.example.com' }).extra.apiUrl,
      ).toBe('https://api.example.com');
    });
  },
);

it('accepts a plain-HTTP API_URL when the build is for development', () => {
  expect(createConfigWith({ API_URL: 'http://192.168.1.5:3000' }).extra.apiUrl).toBe(
    'http://192.168.1.5:3000',
  );
});

it('enables the map only on a platform that has a key', () => {
  expect(createConfigWith({ GOOGLE_MAPS_IOS_KEY: 'key' }).extra.hasMapsKey).toEqual({
    ios: true,
    android: false,
  });
});
