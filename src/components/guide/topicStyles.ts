import type { IconName } from '../Icon';

export interface TopicStyle {
  icon: IconName;
  gradient: readonly [string, string];
}

/** For a topic that a newer server adds. */
const DEFAULT_STYLE: TopicStyle = {
  icon: 'lifebuoy',
  gradient: ['#1F7AA0', '#14486B'],
};

const STYLES_BY_TOPIC = new Map<string, TopicStyle>(
  Object.entries({
    'rip-currents': { icon: 'waves', gradient: ['#0E7C86', '#0A4A5E'] },
    'lifeguard-tips': { icon: 'whistle-outline', gradient: ['#C63F2F', '#8E2020'] },
    'flags-and-signs': { icon: 'flag-variant-outline', gradient: ['#A86C10', '#774A08'] },
    'waves-and-weather': { icon: 'weather-windy', gradient: ['#386DA8', '#24426B'] },
    'surf-skills': { icon: 'swim', gradient: ['#268262', '#17553F'] },
    'marine-creatures': { icon: 'shark-fin-outline', gradient: ['#4C6470', '#2B3C46'] },
    stingers: { icon: 'jellyfish-outline', gradient: ['#6C55A8', '#45346F'] },
    'first-aid': { icon: 'medical-bag', gradient: ['#B33355', '#7A1F39'] },
    cpr: { icon: 'heart-pulse', gradient: ['#9A3D86', '#64245A'] },
    'unpatrolled-beaches': { icon: 'flag-off-outline', gradient: ['#5F7532', '#3B4C1E'] },
    'sun-and-children': { icon: 'weather-sunny', gradient: ['#C2571A', '#8C3810'] },
  }),
);

export function getTopicStyle(topic: string): TopicStyle {
  return STYLES_BY_TOPIC.get(topic) ?? DEFAULT_STYLE;
}
