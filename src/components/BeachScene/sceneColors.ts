import type { TimeOfDay } from '../../domain/timeOfDay';

export interface SceneColors {
  sky: readonly [top: string, horizon: string];
  sea: readonly [horizon: string, shore: string];
  sun: string;
  cloud: string;
  farLand: string;
  nearLand: string;
  foam: string;
  wetSand: string;
  sand: string;
}

export const SCENE_COLORS: Record<TimeOfDay, SceneColors> = {
  dawn: {
    sky: ['#3F5C8C', '#FBCFA4'],
    sea: ['#3C6C8E', '#63AFB0'],
    sun: '#FFF2C9',
    cloud: '#FFDFCB',
    farLand: '#73809B',
    nearLand: '#41606B',
    foam: '#FDF1E7',
    wetSand: '#CFB08C',
    sand: '#E6CBA3',
  },
  day: {
    sky: ['#2A7DB2', '#CFEBF4'],
    sea: ['#0B6685', '#2CB6B5'],
    sun: '#FFF3C4',
    cloud: '#FFFFFF',
    farLand: '#7FAAA5',
    nearLand: '#47806B',
    foam: '#FFFFFF',
    wetSand: '#DEC595',
    sand: '#F2DDB0',
  },
  dusk: {
    sky: ['#4A4570', '#F8A071'],
    sea: ['#274668', '#35798C'],
    sun: '#FFEFC2',
    cloud: '#F9B99A',
    farLand: '#7A607A',
    nearLand: '#434359',
    foam: '#F1E4E2',
    wetSand: '#B3916F',
    sand: '#CDAB80',
  },
  night: {
    sky: ['#08152E', '#27476B'],
    sea: ['#0A2238', '#17506A'],
    sun: '#EDF2F5',
    cloud: '#4E6888',
    farLand: '#1B3450',
    nearLand: '#0E2334',
    foam: '#A9C3D2',
    wetSand: '#4B5661',
    sand: '#646B70',
  },
};
