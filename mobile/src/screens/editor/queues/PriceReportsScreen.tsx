import type { Model } from '@hoverbook/core/catalog/model';
import { formatYuan } from '@hoverbook/core/catalog/prices';
import { localizeResource, pickText } from '@hoverbook/core/common/language';
import type { PriceReport } from '@hoverbook/core/editor/price-reports';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ModelPickerSheet } from '../../../components/catalog/ModelPickerSheet';
import { Chip } from '../../../components/Chip';
import { DeleteButton } from '../../../components/DeleteButton';
import { EmptyState } from '../../../components/EmptyState';
import { HorizontalScroller } from '../../../components/HorizontalScroller';
import { Column, Row } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { editorStrings } from '../../../i18n/editorStrings';
import { formatDate } from '../../../i18n/formatDates';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useDeletePurchasePriceMutation } from '../../../store/catalog/activityApi';
import { useListPriceReportsInfiniteQuery } from '../../../store/editor/editorApi';
import { EditorGate } from '../EditorGate';

/** A report further than this from the retail price is marked for a second look. */
const USUAL_DEVIATION_PERCENT = 30;

const getReportKey = (report: PriceReport) => report.id;

function RetailShareBadge({ percent }: { percent: number }) {
  const t = useStrings(editorStrings);
  const isUnusual = Math.abs(percent - 100) > USUAL_DEVIATION_PERCENT;
  return <Badge label={t('shareOfRetail', { percent })} tone={isUnusual ? 'orange' : 'grey'} />;
}

function PriceReportCard({ report }: { report: PriceReport }) {
  const { id, modelName, priceCny, retailPriceCny, nickname, purchasedOn } = report;
  const t = useStrings(editorStrings);
  const language = useLanguage();
  const [deletePrice] = useDeletePurchasePriceMutation();
  const price = formatYuan(priceCny);
  return (
    <Card>
      <Row>
        <Column gap="xxs" flex>
          <Text bold>{pickText(modelName, language)}</Text>
          <Row gap="sm" wrap>
            <Text variant="subheading" color="danger">
              {price}
            </Text>
            {retailPriceCny !== null && (
              <RetailShareBadge percent={Math.round((priceCny / retailPriceCny) * 100)} />
            )}
          </Row>
          <Text variant="caption" color="hint">
            {t('purchase', {
              nickname: nickname ?? t('deletedMember'),
              date: formatDate(purchasedOn, language),
            })}
          </Text>
        </Column>
        <DeleteButton
          confirmationTitle={t('removePrice', { price })}
          onDelete={() => deletePrice(id).unwrap()}
        />
      </Row>
    </Card>
  );
}

function PriceReportList() {
  const t = useStrings(editorStrings);
  const language = useLanguage();
  const [model, setModel] = useState<Model>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useListPriceReportsInfiniteQuery(
    { modelId: model?.id },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <Screen title={t('priceReports')}>
      <PagedList
        query={query}
        getKey={getReportKey}
        header={
          <HorizontalScroller>
            <Chip label={t('allModels')} selected={!model} onPress={() => setModel(undefined)} />
            <Chip
              label={model ? localizeResource(model, language).name : t('chooseModel')}
              highlighted={Boolean(model)}
              trailingIcon={ChevronDown}
              onPress={() => setIsPickerOpen(true)}
            />
          </HorizontalScroller>
        }
        renderItem={report => <PriceReportCard report={report} />}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('noPricesTitle')}
            message={t('noPricesMessage')}
          />
        }
      />
      {isPickerOpen && (
        <ModelPickerSheet
          selectedIds={model ? [model.id] : []}
          maxCount={1}
          onChange={(_ids, chosenModel) => setModel(chosenModel)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

export default function PriceReportsScreen() {
  return (
    <EditorGate>
      <PriceReportList />
    </EditorGate>
  );
}
