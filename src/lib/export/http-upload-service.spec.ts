import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createFakeClock } from '../../../test/fakes/fake-clock';
import { createHttpUploadService, UPLOAD_TIMEOUT_MS } from './http-upload-service';

const FIT_FILE = {
  name: 'workout-20270105-1805.fit',
  format: 'fit',
  bytes: Uint8Array.from([0, 13, 10, 45, 45, 255]),
};
const SUMMARY = { title: 'Indoor ride', description: '100% effort & 217–250 W #1' };

let server;
let requests;
let clock;

/** Starts a loopback server and returns its upload URL. */
async function startServer(respond = (response) => response.writeHead(201).end()) {
  requests = [];
  clock = createFakeClock();
  server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await buffer(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}/upload`;
}

function uploadFile(destination) {
  return createHttpUploadService(clock, () => 'boundary').upload(FIT_FILE, SUMMARY, {
    accessKey: '',
    authScheme: 'bearer',
    authName: '',
    ...destination,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('posts the file and the summary as multipart form data', async () => {
  await uploadFile({ url: await startServer() });

  const [{ body, headers }] = requests;
  const form = await new Response(body, { headers }).formData();
  expect([form.get('name'), form.get('description'), form.get('file').name]).toEqual([
    SUMMARY.title,
    SUMMARY.description,
    FIT_FILE.name,
  ]);
  expect([...new Uint8Array(await form.get('file').arrayBuffer())]).toEqual([...FIT_FILE.bytes]);
});

it('adds the summary to the query as text', async () => {
  const url = await startServer();

  await uploadFile({ url });

  expect(new URL(requests[0].url, url).searchParams.get('description')).toBe(SUMMARY.description);
});

it('keeps the query parameters of the link', async () => {
  await uploadFile({ url: `${await startServer()}?name=my%20ride` });

  expect(requests[0].url).toMatch(/^\/upload\?name=my%20ride&description=/);
});

it.each([
  ['bearer', '', { authorization: 'Bearer secret' }],
  ['basic', 'API_KEY', { authorization: 'Basic QVBJX0tFWTpzZWNyZXQ=' }],
  ['header', 'X-API-Key', { 'x-api-key': 'secret' }],
])('sends the access key as %s', async (authScheme, authName, expectedHeaders) => {
  await uploadFile({ url: await startServer(), accessKey: 'secret', authScheme, authName });

  expect(requests[0].headers).toMatchObject(expectedHeaders);
});

it('sends no Authorization header without a key', async () => {
  await uploadFile({ url: await startServer() });

  expect(requests[0].headers).not.toHaveProperty('authorization');
});

it.each([
  [201, 'done'],
  [400, 'failed'],
  [401, 'failed'],
  [408, 'pending'],
  [409, 'pending'],
  [429, 'pending'],
  [500, 'pending'],
])('maps status %i to %s', async (status, expectedState) => {
  const url = await startServer((response) => response.writeHead(status).end());

  expect((await uploadFile({ url })).state).toBe(expectedState);
});

it('does not follow a redirect', async () => {
  const url = await startServer((response) =>
    response.writeHead(307, { Location: '/other' }).end(),
  );

  expect(await uploadFile({ url })).toEqual({
    state: 'failed',
    message: expect.stringMatching(/redirects/),
  });
  expect(requests).toHaveLength(1);
});

it('stays pending after a timeout', async () => {
  const url = await startServer(() => clock.advanceTime(UPLOAD_TIMEOUT_MS));

  expect(await uploadFile({ url })).toEqual({
    state: 'pending',
    message: 'The server took too long to answer.',
  });
});

it('stays pending after a refused connection', async () => {
  const url = await startServer();
  await once(server.close(), 'close');

  expect(await uploadFile({ url })).toEqual({
    state: 'pending',
    message: 'The server couldn’t be reached.',
  });
});
