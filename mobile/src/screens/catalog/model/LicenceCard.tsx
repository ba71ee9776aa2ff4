import type { Model } from '@hoverbook/core/catalog/model';
import { getSpecValues } from '@hoverbook/core/catalog/specs';
import { getLicenceNeed, WEIGHT_CLASS_NAMES } from '@hoverbook/core/catalog/weight-class';
import { getCategoryName } from '@hoverbook/core/exam/categories';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IdCard from 'lucide-react-native/icons/id-card';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TintedIcon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { modelStrings } from '../../../i18n/modelStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { space } from '../../../theme/tokens';

function getVerdict(needsLicence: boolean | null) {
  if (needsLicence === null) return { key: 'licenceUnknown', tone: 'grey' } as const;
  if (needsLicence) return { key: 'licenceNeeded', tone: 'orange' } as const;
  return { key: 'noLicence', tone: 'green' } as const;
}

export function LicenceCard({ model }: { model: Model }) {
  const t = useStrings(modelStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { weightClass, needsLicence, category } = getLicenceNeed(getSpecValues(model.specs));
  const verdict = getVerdict(needsLicence);
  const hasFarmExemption = category !== null && model.scenarios.includes('agri_forestry_spraying');
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <TintedIcon icon={IdCard} tone={verdict.tone} />
        <Column gap="xs" flex>
          <Row wrap style={styles.title}>
            <Text bold>{t(verdict.key)}</Text>
            {weightClass && (
              <Badge
                label={t('weightClass', { name: WEIGHT_CLASS_NAMES[weightClass][language] })}
                tone={verdict.tone}
              />
            )}
          </Row>
          <Text variant="footnote" color="secondary">
            {t(`${verdict.key}Message`)}
          </Text>
          {hasFarmExemption && (
            <Text variant="footnote" color="secondary">
              {t('farmWorkMessage')}
            </Text>
          )}
        </Column>
      </Row>
      {category && (
        <Button
          label={t('studyFor', { category: getCategoryName(category)[language] })}
          icon={GraduationCap}
          variant="tinted"
          compact
          // Without `pop`, a second set of tabs would be pushed above this screen.
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Exam', params: { category } }, { pop: true })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { columnGap: space.sm } });
