/** Hands work to other apps. Each method rejects when none can take it. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
