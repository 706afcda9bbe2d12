/** Opens the beach of a tapped notification. */
export function useNotificationNavigation(): void {}
