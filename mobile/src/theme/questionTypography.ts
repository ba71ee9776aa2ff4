import { typography } from './tokens';

function scaleText(
  { fontSize, lineHeight }: { fontSize: number; lineHeight: number },
  scale: number,
) {
  return { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) };
}

function createTextStyles(scale: number) {
  return {
    stem: scaleText(typography.reading, scale),
    option: scaleText(typography.subheading, scale),
    explanation: scaleText(typography.body, scale),
  };
}

/** The text sizes that a candidate can choose. The system's font scale applies on top. */
export const questionTypography = {
  standard: createTextStyles(1),
  large: createTextStyles(1.15),
  largest: createTextStyles(1.35),
};
