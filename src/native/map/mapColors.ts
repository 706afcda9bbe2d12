const lightMapColors = {
  land: '#F3EBD9',
  water: '#A8D8E0',
  shoreline: '#FFFFFF',
  park: '#DFE6C6',
  sand: '#F6E3B4',
  road: '#FFFFFF',
  placeLabel: '#6B634F',
  beachLabel: '#13262F',
  labelHalo: '#FBF6EC',
  cluster: '#0B5C6B',
  onCluster: '#FFFFFF',
  outline: '#FFFFFF',
  user: '#1A6FE0',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#22343B',
  water: '#0A2230',
  shoreline: '#42636F',
  park: '#213B38',
  sand: '#474636',
  road: '#364C55',
  placeLabel: '#A3B5BB',
  beachLabel: '#EEF3F3',
  labelHalo: '#0C1C24',
  cluster: '#0E6C7B',
  onCluster: '#FFFFFF',
  outline: '#FFFFFF',
  user: '#4D9BFF',
};

export function getMapColors(isDark: boolean): MapColors {
  return isDark ? darkMapColors : lightMapColors;
}
