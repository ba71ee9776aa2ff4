import { localizeResource } from '@hoverbook/core/common/language';
import type { ModelTag } from '@hoverbook/core/community/model-tag';
import Drone from 'lucide-react-native/icons/drone';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { useLanguage } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { space } from '../../theme/tokens';

/** A post's model tags, then its reaction buttons at the end of the last line. */
export function PostFooter({ models, children }: PropsWithChildren<{ models: ModelTag[] }>) {
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <Row wrap style={styles.footer}>
      {models.map(model => (
        <Chip
          key={model.id}
          icon={Drone}
          label={localizeResource(model, language).name}
          onPress={() => navigation.navigate('Model', { id: model.id })}
        />
      ))}
      <Row gap="xs" style={styles.reactions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: space.xs },
  reactions: { marginLeft: 'auto' },
});
