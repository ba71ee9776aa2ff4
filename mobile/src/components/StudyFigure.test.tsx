import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { LanguageContext } from '../i18n/strings';
import { ThemeContext } from '../theme/ThemeContext';
import { darkTheme } from '../theme/themes';
import { StudyFigure } from './StudyFigure';

const SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 160">
  <g>
    <rect width="10" height="10" fill="#FFFFFF" stroke="#0F172A"/>
    <text systemLanguage="zh">真高</text>
    <text systemLanguage="en">Height</text>
  </g>
  <text>120 m</text>
</svg>`;

function renderFigure(props = {}) {
  render(
    <LanguageContext value="en">
      <ThemeContext value={darkTheme}>
        <StudyFigure svg={SVG} {...props} />
      </ThemeContext>
    </LanguageContext>,
  );
}

test("a figure shows its numbers and the labels in the app's language", () => {
  renderFigure();
  expect(screen.getByLabelText('Figure: Height, 120 m')).toBeVisible();
});

test("the language prop overrides the app's language", () => {
  renderFigure({ language: 'zh' });
  expect(screen.getByLabelText('Figure: 真高, 120 m')).toBeVisible();
});

test("a figure takes the theme's colours", () => {
  renderFigure();
  expect(screen.UNSAFE_getByType(Rect).props).toMatchObject({
    fill: darkTheme.colors.card,
    stroke: darkTheme.colors.text,
  });
});

test('a figure keeps the proportions of its viewBox', () => {
  renderFigure();
  expect(screen.getByRole('img')).toHaveStyle({ aspectRatio: 2 });
});

test('every shipped figure renders', () => {
  const directory = path.join(__dirname, '../../../content/exam/figures');
  for (const fileName of readdirSync(directory)) {
    renderFigure({ svg: readFileSync(path.join(directory, fileName), 'utf8') });
    expect(screen.getByRole('img')).not.toBeEmptyElement();
  }
});
