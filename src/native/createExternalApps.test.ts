import { createExternalApps } from './createExternalApps';

test('openUrl rejects when no app handles the URL', async () => {
  const linking = { openURL: () => Promise.reject(new Error('No handler')) };
  await expect(
    createExternalApps(linking, {}).openUrl('geo:0,0'),
  ).rejects.toThrow('No handler');
});

test('shareText passes the text as the message', async () => {
  const share = jest.fn();
  await createExternalApps({}, { share }).shareText('Bondi Beach');
  expect(share).toHaveBeenCalledWith({ message: 'Bondi Beach' });
});
