export interface BeachMapProps {
  isDark: boolean;
}
