import { darkTheme } from './themes';

const { colors, tones } = darkTheme;

/** Figures are drawn for the light theme. This maps each colour that they may use to a dark one. */
export const DARK_FIGURE_PALETTE: Record<string, string> = {
  '#0F172A': colors.text,
  '#5C6F8B': colors.hint,
  '#CBD5E1': tones.grey.border,
  '#EDF1F7': colors.well,
  '#FFFFFF': colors.card,
  '#2563EB': colors.accent,
  '#DBEAFE': tones.blue.fill,
  '#117E39': colors.success,
  '#DCFCE7': tones.green.fill,
  '#A55B05': colors.warning,
  '#FEF3C7': tones.orange.fill,
  '#D62222': colors.danger,
  '#FEE2E2': tones.red.fill,
};
