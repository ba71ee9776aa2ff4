import { pickText } from '@hoverbook/core/common/language';
import {
  DEPENDENT_NAMES,
  type DependentGroup,
  selectBlockingGroups,
} from '@hoverbook/core/editor/dependents';
import Archive from 'lucide-react-native/icons/archive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { editorStrings } from '../../i18n/editorStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import {
  useDeleteRecordMutation,
  useListDependentsQuery,
  type VersionedAddress,
} from '../../store/editor/editorApi';
import { useIsOnline } from '../../store/hooks';
import { RESOURCE_DEFINITIONS } from './resourceDefinitions';

const REMOVAL_ICONS = { delete: Trash, retire: Archive, reset: RotateCcw };

function DependentList({ groups }: { groups: DependentGroup[] }) {
  const t = useStrings(editorStrings);
  const language = useLanguage();
  return (
    <ListGroup>
      {groups.map(({ kind, count, titles }) => (
        <Column key={kind} gap="xs" padding="md">
          <Row gap="sm">
            <Text bold flex>
              {DEPENDENT_NAMES[kind][language]}
            </Text>
            <Badge label={String(count)} tone="grey" />
          </Row>
          {titles.map((title, index) => (
            <Text key={index} variant="footnote" color="secondary" numberOfLines={2}>
              {pickText(title, language)}
            </Text>
          ))}
          {titles.length > 0 && count > titles.length && (
            <Text variant="footnote" color="hint">
              {t('andMore', { count: count - titles.length })}
            </Text>
          )}
        </Column>
      ))}
    </ListGroup>
  );
}

function RemovalEffects({ groups, message }: { groups: DependentGroup[]; message: string }) {
  const t = useStrings(editorStrings);
  const blockingGroups = selectBlockingGroups(groups);
  if (blockingGroups.length > 0) {
    return (
      <>
        <Notice tone="orange" title={t('inUseTitle')} message={t('inUseMessage')} />
        <DependentList groups={blockingGroups} />
      </>
    );
  }
  return (
    <>
      <Text color="secondary">{message}</Text>
      {groups.length > 0 && (
        <>
          <Text bold>{t('alsoAffected')}</Text>
          <DependentList groups={groups} />
        </>
      )}
    </>
  );
}

interface RemoveRecordRowProps {
  address: VersionedAddress;
  onRemoved(successMessage: string): void;
}

/** Shows what depends on the record, and asks before removing it. */
export function RemoveRecordRow({ address, onRemoved }: RemoveRecordRowProps) {
  const { removal } = RESOURCE_DEFINITIONS[address.resource];
  const t = useStrings(editorStrings);
  const toast = useToast();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const query = useListDependentsQuery(address, { skip: !isOpen });
  const [deleteRecord, { isLoading }] = useDeleteRecordMutation();
  const isRemovable = query.currentData && selectBlockingGroups(query.currentData).length === 0;
  const label = t(`${removal}Action`, { item: t(`${address.resource}-item`) });

  async function removeRecord() {
    const { error } = await deleteRecord(address);
    setIsOpen(false);
    if (error) toast.showError(error);
    else onRemoved(t(`${removal}Done`));
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={label}
          icon={REMOVAL_ICONS[removal]}
          isDestructive
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={
            isRemovable && (
              <Button
                label={label}
                variant="danger"
                flex={1}
                disabled={!isOnline}
                loading={isLoading}
                onPress={removeRecord}
              />
            )
          }
        >
          <QueryView query={query}>
            {groups => <RemovalEffects groups={groups} message={t(`${removal}Message`)} />}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
