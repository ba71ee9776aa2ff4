import {
  compareModels,
  type ComparisonRow,
  MISSING_VALUE_TEXT,
} from '@hoverbook/core/catalog/comparison';
import type { Model } from '@hoverbook/core/catalog/model';
import { localizeResource } from '@hoverbook/core/common/language';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useContentPadding } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { createStyles } from '../../../theme/ThemeContext';
import { radius, size, space } from '../../../theme/tokens';

/** The label sits above its values, so four columns fit a narrow phone without sideways scrolling. */
function TableRow({ row, modelNames }: { row: ComparisonRow; modelNames: string[] }) {
  const t = useStrings(catalogStrings);
  const styles = useStyles();
  return (
    <Column role="row" gap="xxs" style={styles.row}>
      <Text role="rowheader" variant="caption" color="hint" style={styles.label}>
        {row.label}
      </Text>
      <Row gap="xs" align="stretch">
        {row.cells.map(({ text, isBest }, index) => (
          <View
            key={index}
            accessible
            role="cell"
            aria-label={[modelNames[index], text, isBest && t('best')].filter(Boolean).join(', ')}
            style={[styles.cell, isBest && styles.bestCell]}
          >
            <Text
              variant="footnote"
              color={text === MISSING_VALUE_TEXT ? 'hint' : 'text'}
              tone={isBest ? 'green' : undefined}
              bold={isBest}
              align="center"
            >
              {text}
            </Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

export function ComparisonTable({ models }: { models: Model[] }) {
  const t = useStrings(catalogStrings);
  const language = useLanguage();
  const styles = useStyles();
  const { paddingBottom } = useContentPadding();
  const [onlyDifferences, setOnlyDifferences] = useState(false);
  const groups = compareModels(models, language, { onlyDifferences });
  const modelNames = models.map(model => localizeResource(model, language).name);

  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <SwitchRow
        title={t('onlyDifferences')}
        isOn={onlyDifferences}
        onChange={setOnlyDifferences}
      />
      {groups.length === 0 && (
        <Column padding="lg">
          <Notice message={t('noDifferences')} />
        </Column>
      )}
      {groups.map(group => (
        <View key={group.name}>
          <Text role="heading" style={styles.groupName} bold>
            {group.name}
          </Text>
          <View role="table" aria-label={group.name}>
            {group.rows.map(row => (
              <TableRow key={row.label} row={row} modelNames={modelNames} />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  groupName: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.well,
  },
  row: {
    padding: space.sm,
    borderBottomWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { paddingHorizontal: space.sm },
  cell: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    borderWidth: size.border,
    borderColor: colors.card,
  },
  bestCell: { borderColor: tones.green.border, backgroundColor: tones.green.fill },
}));
