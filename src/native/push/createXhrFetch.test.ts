import { ApiClient } from '../../api/ApiClient';
import { FollowApi } from '../../api/FollowApi';
import { createXhrFetch } from './createXhrFetch';

/** No test advances the fake timers, as on a backgrounded Android app. */
function createApi(event, response = {}) {
  const xhr = {
    ...response,
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: () => xhr[event](),
  };
  const client = new ApiClient(
    'https://api.flagside.example',
    createXhrFetch(() => xhr),
    () => {},
  );
  return { xhr, api: new FollowApi(client) };
}

test('a response body arrives while timers are paused', async () => {
  const { api } = createApi('onload', {
    status: 200,
    responseText: '{"alerts": []}',
  });

  expect(await api.listAlerts('secret')).toEqual([]);
});

test('sends the method, URL and push ID, and accepts an empty response', async () => {
  const { xhr, api } = createApi('onload', { status: 204, responseText: '' });

  await api.register('secret', 'bondi');

  expect(xhr.open).toHaveBeenCalledWith(
    'PUT',
    'https://api.flagside.example/follows/bondi',
  );
  expect(xhr.setRequestHeader).toHaveBeenCalledWith('x-push-id', 'secret');
});

test.each(['onerror', 'ontimeout'])('%s counts as offline', async (event) => {
  await expect(createApi(event).api.listAlerts('secret')).rejects.toMatchObject(
    { failure: 'offline' },
  );
});
