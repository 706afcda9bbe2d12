interface ImportMeta {
  readonly env: {
    readonly VITE_API_URL: string;
    readonly VITE_FORECAST_PROVIDER_URL: string;
  };
}

interface Window {
  /** The control panel's actions, which browser tests call too. */
  flagside: import('./PreviewControls').PreviewControls;
}
