import { scheduleBackgroundFetch } from './scheduleBackgroundFetch';

function scheduleTask(task) {
  const backgroundFetch = {
    configure: jest.fn().mockResolvedValue(2),
    registerHeadlessTask: jest.fn(),
    finish: jest.fn(),
  };
  scheduleBackgroundFetch(backgroundFetch, task);
  const [config, onEvent, onTimeout] = backgroundFetch.configure.mock.calls[0];
  const [runHeadless] = backgroundFetch.registerHeadlessTask.mock.calls[0];
  return {
    config,
    onEvent,
    onTimeout,
    runHeadless,
    finish: backgroundFetch.finish,
  };
}

afterEach(() => jest.restoreAllMocks());

test('asks Android to continue after termination and a reboot', () => {
  expect(scheduleTask(jest.fn()).config).toMatchObject({
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test('a headless event finishes only after its task', async () => {
  const { runHeadless, finish } = scheduleTask(
    () => new Promise((resolve) => setTimeout(resolve, 1000)),
  );

  void runHeadless({ taskId: 'fetch', timeout: false });
  await jest.advanceTimersByTimeAsync(999);
  expect(finish).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(finish).toHaveBeenCalledWith('fetch');
});

test('an event finishes although its task fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { onEvent, finish } = scheduleTask(() => Promise.reject(new Error()));

  await onEvent('fetch');

  expect(finish).toHaveBeenCalledWith('fetch');
});

test('a timeout finishes without running the task', async () => {
  const task = jest.fn();
  const { onTimeout, runHeadless, finish } = scheduleTask(task);

  onTimeout('first');
  await runHeadless({ taskId: 'second', timeout: true });

  expect(finish.mock.calls).toEqual([['first'], ['second']]);
  expect(task).not.toHaveBeenCalled();
});
