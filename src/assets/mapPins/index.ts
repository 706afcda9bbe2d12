import closed from './closed.png';
import laterToday from './laterToday.png';
import majorHazard from './majorHazard.png';
import none from './none.png';
import now from './now.png';

/** 40 points square. `npm run icons` renders them. */
export const PIN_IMAGES = { now, laterToday, none, closed, majorHazard };

export type PinImageName = keyof typeof PIN_IMAGES;
