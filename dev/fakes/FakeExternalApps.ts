import { makeAutoObservable } from 'mobx';
import type { ExternalApps } from '../../src/services/ExternalApps';

/** Records what the app would have handed to other apps. */
export class FakeExternalApps implements ExternalApps {
  openedUrls: string[] = [];
  sharedTexts: string[] = [];
  settingsOpenCount = 0;

  constructor() {
    makeAutoObservable(this);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
