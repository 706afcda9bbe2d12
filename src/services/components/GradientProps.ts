export interface GradientProps {
  colors: readonly string[];
  /** Top to bottom, or top left to bottom right. Defaults to vertical. */
  direction?: 'vertical' | 'diagonal';
}
