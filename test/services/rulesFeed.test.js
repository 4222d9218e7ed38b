/**
 * Under this environment axios uses Node's HTTP client, which can reach the loopback server.
 * @jest-environment node
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { RESPONSE_BODY_BY_OUTCOME } from '../../dev/fakes/rulesFeed.js';
import { createRulesFeed } from '../../services/rulesFeed.js';

let server;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

/** Returns the adapter's pending `result`, and the server's `request` and `response`. */
async function startRequest() {
  const result = createRulesFeed(`http://127.0.0.1:${server.address().port}`).fetchResponseBody();
  const [request, response] = await once(server, 'request');
  return { result, request, response };
}

test('the request asks for five fields of the 20 newest immigration documents', async () => {
  const { result, request, response } = await startRequest();
  response.end();
  await result;

  expect(decodeURIComponent(request.url).split(/[?&]/)).toEqual([
    '/documents.json',
    'conditions[term]=immigration',
    'fields[]=document_number',
    'fields[]=title',
    'fields[]=type',
    'fields[]=publication_date',
    'fields[]=html_url',
    'order=newest',
    'per_page=20',
  ]);
});

test.each(['list', 'empty'])('the %s response resolves to its parsed body', async (outcome) => {
  const { result, response } = await startRequest();

  response.end(JSON.stringify(RESPONSE_BODY_BY_OUTCOME[outcome]));

  await expect(result).resolves.toEqual(RESPONSE_BODY_BY_OUTCOME[outcome]);
});

test('an HTML response resolves to its text', async () => {
  const { result, response } = await startRequest();

  response.end(RESPONSE_BODY_BY_OUTCOME.html);

  await expect(result).resolves.toBe(RESPONSE_BODY_BY_OUTCOME.html);
});

test('status 500 rejects', async () => {
  const { result, response } = await startRequest();

  response.writeHead(500).end(JSON.stringify({ status: 500, message: 'Internal Server Error' }));

  await expect(result).rejects.toMatchObject({ status: 500 });
});

test('a response just before the timeout is accepted', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { result, response } = await startRequest();

  jest.advanceTimersByTime(9_999);
  response.end('{}');

  await expect(result).resolves.toEqual({});
});

test('a request is aborted after 10 seconds without a response', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { result } = await startRequest();

  jest.advanceTimersByTime(10_000);

  await expect(result).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});
