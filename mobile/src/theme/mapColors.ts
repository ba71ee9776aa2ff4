// `land` and RASTER_WATER_COLOR are also in the tiles: run `npm run generate:map` after a change.

export const RASTER_WATER_COLOR = { red: 48, green: 136, blue: 232, alpha: 0.32 };

/** `water` is RASTER_WATER_COLOR blended over `land`, so raster and vector zooms look alike. */
export const MAP_COLORS = {
  light: {
    land: '#F1F4EE',
    water: '#B3D1EC',
    grid: '#0F172A0F',
    ring: '#2563EB66',
    ringFill: '#2563EB08',
    halo: '#2563EB38',
  },
  dark: {
    land: '#131B2B',
    water: '#1C3E67',
    grid: '#ECF0F60D',
    ring: '#00D4FF59',
    ringFill: '#00D4FF07',
    halo: '#00D4FF38',
  },
};
