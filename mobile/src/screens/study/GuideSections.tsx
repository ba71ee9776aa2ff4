import { pickText } from '@hoverbook/core/common/language';
import type { Guide } from '@hoverbook/core/exam/guide';
import CircleX from 'lucide-react-native/icons/circle-x';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../device/DeviceContext';
import { useLanguage, useStrings } from '../../i18n/strings';
import { studyStrings } from '../../i18n/studyStrings';
import { toggleChecklistItem } from '../../store/guides/checklistService';
import type { TrackedGuide } from '../../store/guides/guideSelectors';
import { useAppDispatch } from '../../store/hooks';
import { createStyles } from '../../theme/ThemeContext';
import { iconSize, radius, size, space } from '../../theme/tokens';

export function GuideSteps({ steps }: Pick<Guide, 'steps'>) {
  const language = useLanguage();
  const styles = useStyles();
  return (
    <Card gap="lg">
      {steps.map(({ title, body }, index) => (
        <Row key={index} gap="md" align="stretch">
          <Column align="center">
            <View style={styles.stepNumber}>
              <Text variant="caption" color="onAccent" bold>
                {index + 1}
              </Text>
            </View>
            {index < steps.length - 1 && <View style={styles.connector} />}
          </Column>
          <Column gap="xs" flex>
            <Text variant="subheading">{pickText(title, language)}</Text>
            <Text color="secondary">{pickText(body, language)}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function GuideFailures({ failures }: Pick<Guide, 'failures'>) {
  const language = useLanguage();
  return (
    <ListGroup>
      {failures.map(({ fault, correction }, index) => (
        <Row key={index} gap="md" padding="lg" align="flex-start">
          <Icon icon={CircleX} color="danger" size="lg" />
          <Column gap="xs" flex>
            <Text bold>{pickText(fault, language)}</Text>
            <Text color="secondary">{pickText(correction, language)}</Text>
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}

export function GuideChecklist({ guide }: { guide: TrackedGuide }) {
  const t = useStrings(studyStrings);
  const language = useLanguage();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const { checklist, checkedCount } = guide;

  function toggleItem(itemKey: string) {
    device.triggerHaptic('selection');
    void dispatch(toggleChecklistItem(itemKey));
  }

  return (
    <ListGroup>
      <Column gap="sm" padding="lg">
        <Text variant="footnote" color="secondary">
          {t('checkedTotal', { count: checkedCount, total: checklist.length })}
        </Text>
        <ProgressBar fraction={checkedCount / checklist.length} color="success" />
      </Column>
      {checklist.map(({ key, text, isChecked }) => (
        <Touchable
          key={key}
          role="checkbox"
          aria-checked={isChecked}
          onPress={() => toggleItem(key)}
        >
          <ListRow
            title={pickText(text, language)}
            leading={
              <Icon
                icon={isChecked ? SquareCheckBig : Square}
                color={isChecked ? 'success' : 'outline'}
                size="lg"
              />
            }
          />
        </Touchable>
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepNumber: {
    minWidth: iconSize.lg,
    minHeight: iconSize.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  connector: {
    flex: 1,
    width: size.thickBorder,
    marginBottom: -space.lg,
    backgroundColor: colors.border,
  },
}));
