/** A position in the guide. Without `sectionTitle`, the start of the article. */
export interface GuideLink {
  articleId: string;
  sectionTitle?: string;
}

function createLink(articleId: string, sectionTitle?: string): GuideLink {
  return { articleId, sectionTitle };
}

/** The advice for each hazard, report and caution. */
export const GUIDE_LINKS = {
  beforeSwimming: createLink('lifeguard-tips'),
  boats: createLink('lifeguard-tips', 'Boats'),
  cliffs: createLink('unpatrolled-beaches', 'Cliffs'),
  closure: createLink('flags-and-signs', 'The flags'),
  crocodiles: createLink('marine-creatures', 'Crocodiles'),
  deepWater: createLink('surf-skills', 'Deep water'),
  offshoreWind: createLink('waves-and-weather', 'Offshore wind'),
  remote: createLink('unpatrolled-beaches'),
  rips: createLink('rip-currents'),
  rocks: createLink('unpatrolled-beaches', 'Rocks and rock fishing'),
  roughSea: createLink('waves-and-weather', 'Large waves and strong wind'),
  sharks: createLink('marine-creatures', 'Sharks'),
  shoreBreak: createLink('waves-and-weather', 'Three kinds of wave'),
  stingers: createLink('stingers'),
  sun: createLink('sun-and-children', 'Protect your skin'),
  thunderstorm: createLink('waves-and-weather', 'If you hear thunder'),
  tides: createLink('waves-and-weather', 'Tides'),
};
