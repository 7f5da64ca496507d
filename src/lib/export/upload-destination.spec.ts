import { parseUploadDestination } from './upload-destination';

function parseForm(overrides) {
  return parseUploadDestination({
    url: 'https://example.com/',
    accessKey: 'key',
    authScheme: 'bearer',
    authName: '',
    ...overrides,
  });
}

it.each([
  [' https://example.com/upload\n', 'https://example.com/upload'],
  ['example.com/upload?a=1', 'https://example.com/upload?a=1'],
  ['example.com:8443/upload', 'https://example.com:8443/upload'],
  ['Https://Example.com/Upload', 'https://example.com/Upload'],
])('normalizes the link %j', (url, expectedUrl) => {
  expect(parseForm({ url }).destination.url).toBe(expectedUrl);
});

it.each([
  ['', /full link/],
  ['my server', /full link/],
  ['upload', /full link/],
  ['javascript:alert(1)', /full link/],
  ['http://example.com', /https:\/\//],
  ['https://user:password@example.com', /user name and password/],
  [`https://example.com/${'a'.repeat(500)}`, /at most 500/],
])('rejects invalid link %#', (url, expectedMessage) => {
  expect(parseForm({ url }).errors.url).toMatch(expectedMessage);
});

it('removes a pasted Bearer prefix from the key', () => {
  expect(parseForm({ accessKey: ' Bearer abc123\n' }).destination.accessKey).toBe('abc123');
});

it('rejects a key with a line break inside', () => {
  expect(parseForm({ accessKey: 'abc\r\ndef' }).errors.accessKey).toMatch(/line break/);
});

it.each([
  ['basic', ''],
  ['basic', 'a:b'],
  ['header', 'API key'],
  ['header', 'Content-Type'],
])('rejects for %s the name %j', (authScheme, authName) => {
  expect(parseForm({ authScheme, authName })).toMatchObject({
    destination: null,
    errors: { authName: expect.any(String) },
  });
});

it('needs no header name without a key', () => {
  expect(parseForm({ authScheme: 'header', accessKey: ' ' }).destination).toMatchObject({
    accessKey: '',
  });
});
