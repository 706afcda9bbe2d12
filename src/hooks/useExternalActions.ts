import { useMemo } from 'react';
import { Platform } from 'react-native';
import { showToast } from '../components/AppToast';
import type { BeachSummary } from '../domain/beach';
import { buildDirectionsUrl } from '../domain/mapLinks';
import { useCore } from './useStores';

export interface ExternalActions {
  openDirections(beach: BeachSummary): void;
  openSettings(): void;
  openUrl(url: string, failureText: string): void;
  shareText(text: string): void;
}

function showFailure(action: Promise<void>, failureText: string): void {
  action.catch(() => showToast({ title: failureText }));
}

/** Hands work to other apps, and shows a toast when none can take it. */
export function useExternalActions(): ExternalActions {
  const { externalApps } = useCore().services;
  return useMemo(
    () => ({
      openDirections: (beach) =>
        showFailure(
          externalApps.openUrl(buildDirectionsUrl(beach, Platform.OS)),
          'Install a maps app to get directions',
        ),
      openSettings: () =>
        showFailure(
          externalApps.openSettings(),
          'Open Settings from your home screen',
        ),
      openUrl: (url, failureText) =>
        showFailure(externalApps.openUrl(url), failureText),
      shareText: (text) =>
        showFailure(externalApps.shareText(text), "Couldn't open sharing"),
    }),
    [externalApps],
  );
}
