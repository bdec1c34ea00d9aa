const {transformSync} = require('@babel/core');

function compileForRelease(apiUrl: string | undefined) {
  jest.replaceProperty(process, 'env', {...process.env, TSELA_API_URL: apiUrl});
  const createConfig = require('../../babel.config');
  const config = createConfig({env: (name: string) => name === 'production'});
  return transformSync('connect(process.env.TSELA_API_URL)', {
    ...config,
    configFile: false,
    filename: 'index.js',
  }).code;
}

afterEach(() => jest.restoreAllMocks());

it('inlines an HTTPS TSELA_API_URL in a release bundle', () => {
  expect(compileForRelease('https://example.com/api')).toContain('"https://example.com/api"');
});

it.each([
  undefined,
  '',
  'api.example.com',
  'http://api.example.com',
  'https://',
  'https://example.com?key=1',
])('refuses a release bundle when TSELA_API_URL is %j', apiUrl => {
  expect(() => compileForRelease(apiUrl)).toThrow(
    `TSELA_API_URL (${apiUrl || 'unset'}) must be an HTTPS address`,
  );
});
