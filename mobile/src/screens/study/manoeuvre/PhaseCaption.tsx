import { memo } from 'react';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Caption } from '../../../i18n/manoeuvreCaptions';
import { useLanguage } from '../../../i18n/strings';
import { createStyles } from '../../../theme/ThemeContext';
import { radius } from '../../../theme/tokens';

interface PhaseCaptionProps {
  captions: Caption[];
  activeIndex: number;
}

/** All captions are laid out on top of each other, so the controls beneath never move. */
export const PhaseCaption = memo(function PhaseCaption({
  captions,
  activeIndex,
}: PhaseCaptionProps) {
  const language = useLanguage();
  const styles = useStyles();
  return (
    <Column padding="md" style={styles.panel}>
      <Row align="flex-start" aria-live="polite">
        {captions.map(({ title, body }, index) => (
          <Column
            key={index}
            aria-hidden={index !== activeIndex}
            style={[styles.caption, index !== activeIndex && styles.inactive]}
          >
            <Row gap="sm">
              <Text role="heading" bold flex>
                {title[language]}
              </Text>
              <Text variant="caption" color="secondary">{`${index + 1}/${captions.length}`}</Text>
            </Row>
            <Text variant="footnote" color="secondary">
              {body[language]}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
});

const useStyles = createStyles(({ colors }) => ({
  panel: { borderRadius: radius.md, backgroundColor: colors.well },
  caption: { width: '100%', marginRight: '-100%' },
  inactive: { opacity: 0 },
}));
