export type ToneName = 'blue' | 'green' | 'orange' | 'red' | 'grey' | 'teal' | 'purple';

const lightColors = {
  page: '#F5F7FA',
  card: '#FFFFFF',
  well: '#EDF1F7',
  border: '#E2E8F0',
  outline: '#7791B1',
  text: '#0F172A',
  secondary: '#4A5667',
  hint: '#5C6F8B',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  onAccent: '#FFFFFF',
  success: '#117E39',
  warning: '#A55B05',
  danger: '#D62222',
  rating: '#F59E0B',
  heroStart: '#0F4C81',
  heroEnd: '#0F766E',
  heroWell: '#00000029',
  heroBorder: '#FFFFFF3D',
  heroHighlight: '#7DF3D8',
  onHero: '#FFFFFF',
  onHeroSecondary: '#E3F1F2',
  scrim: '#060B1899',
  imageBackdrop: '#000000',
};
export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<ToneName, { text: string; fill: string; border: string }>;
  shadows: { card: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    blue: { text: '#0958D9', fill: '#E6F4FF', border: '#91CAFF' },
    green: { text: '#117E39', fill: '#EFFCF2', border: '#A3E2B4' },
    orange: { text: '#A55B05', fill: '#FFF7E6', border: '#FFD591' },
    red: { text: '#CF1322', fill: '#FFF1F0', border: '#FFCCC7' },
    grey: { text: '#4A5667', fill: '#F1F4F8', border: '#D5DCE6' },
    teal: { text: '#06767B', fill: '#E6FFFB', border: '#87E8DE' },
    purple: { text: '#722ED1', fill: '#F9F0FF', border: '#D3ADF7' },
  },
  shadows: { card: '0 2px 8px #0F172A0A', floating: '0 6px 24px #0F172A2E' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: '#060B18',
    card: '#0F1420',
    well: '#111D35',
    border: '#1F2940',
    outline: '#55627D',
    text: '#ECF0F6',
    secondary: '#9EA9BD',
    hint: '#8594B6',
    accent: '#00D4FF',
    accentTint: '#0E2736',
    onAccent: '#060B18',
    success: '#00E57A',
    warning: '#FFB340',
    danger: '#FF6B6B',
    rating: '#FFB340',
    heroStart: '#0B3158',
    heroEnd: '#0A4F4C',
    heroWell: '#00000038',
    heroBorder: '#FFFFFF2E',
    heroHighlight: '#00D4FF',
    onHero: '#FFFFFF',
    onHeroSecondary: '#C9DDE4',
    scrim: '#000000B3',
    imageBackdrop: '#000000',
  },
  tones: {
    blue: { text: '#4DA8FF', fill: '#0D213B', border: '#1D4470' },
    green: { text: '#00E57A', fill: '#0D2A28', border: '#11583F' },
    orange: { text: '#FFB340', fill: '#2C251C', border: '#5F4723' },
    red: { text: '#FF6B6B', fill: '#2C1B26', border: '#633037' },
    grey: { text: '#9EA9BD', fill: '#202430', border: '#363D50' },
    teal: { text: '#00D4FF', fill: '#0E2736', border: '#0C5267' },
    purple: { text: '#A78BFF', fill: '#1C1D3B', border: '#40396E' },
  },
  shadows: { card: '0 2px 8px #00000033', floating: '0 6px 24px #000000A6' },
};
