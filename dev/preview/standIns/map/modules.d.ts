declare module 'virtual:basemap' {
  import type { FeatureCollection } from 'geojson';

  const basemap: { land: FeatureCollection; towns: FeatureCollection };
  export default basemap;
}

declare module '*?worker&url' {
  const url: string;
  export default url;
}

declare module '*.css';
