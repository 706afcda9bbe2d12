export interface SceneLayout {
  isMirrored: boolean;
  sunX: number;
  cloudX: number;
  nearLandWidth: number;
  nearLandHeight: number;
  farLandWidth: number;
  farLandHeight: number;
  shoreBend: number;
  treeCount: number;
}

const HASH_MODULUS = 2 ** 31 - 1;

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) =>
      (hash * 48271 + character.charCodeAt(0)) % HASH_MODULUS,
    1,
  );
}

/** Returns the same layout for the same `seed`, and varies between seeds. */
export function createSceneLayout(seed: string): SceneLayout {
  const pickInteger = (
    name: string,
    minimum: number,
    maximum: number,
  ): number =>
    minimum + (hashText(`${name}/${seed}/${name}`) % (maximum - minimum + 1));

  return {
    isMirrored: pickInteger('isMirrored', 0, 1) === 1,
    sunX: pickInteger('sunX', 160, 230),
    cloudX: pickInteger('cloudX', 40, 100),
    nearLandWidth: pickInteger('nearLandWidth', 115, 165),
    nearLandHeight: pickInteger('nearLandHeight', 20, 40),
    farLandWidth: pickInteger('farLandWidth', 70, 140),
    farLandHeight: pickInteger('farLandHeight', 10, 26),
    shoreBend: pickInteger('shoreBend', -12, 14),
    treeCount: pickInteger('treeCount', 0, 4),
  };
}
