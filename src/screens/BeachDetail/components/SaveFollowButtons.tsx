import type { BeachSummary } from '../../../domain/beach';

export function SaveFollowButtons(_props: { beach: BeachSummary }): null {
  return null;
}
