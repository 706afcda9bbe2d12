import type { Linking, Share } from 'react-native';
import type { ExternalApps } from '../services/ExternalApps';

export function createExternalApps(
  linking: Pick<Linking, 'openSettings' | 'openURL'>,
  share: Pick<typeof Share, 'share'>,
): ExternalApps {
  return {
    // openURL rejects when no app handles the URL. Unlike canOpenURL, it needs
    // no list of schemes in the manifest or Info.plist.
    async openUrl(url) {
      await linking.openURL(url);
    },
    openSettings: () => linking.openSettings(),
    async shareText(text) {
      await share.share({ message: text });
    },
  };
}
