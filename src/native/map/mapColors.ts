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
  land: '#283B42',
  water: '#0A1F2C',
  shoreline: '#42636F',
  park: '#27423E',
  sand: '#474636',
  road: '#3D545D',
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
