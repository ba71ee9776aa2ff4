import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { size, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** A heading, or a control such as a search field. */
  title: ReactNode;
  /** A tab's first screen: a large title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isTab, actions }: ScreenHeaderProps) {
  const t = useStrings(commonStrings);
  const navigation = useAppNavigation();
  return (
    <Row style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon={ChevronLeft} label={t('back')} onPress={navigation.goBack} />}
      <Column flex style={styles.title}>
        {typeof title === 'string' ? (
          <Text variant={isTab ? 'title' : 'heading'} role="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.button + space.xs, paddingLeft: space.xs, paddingRight: space.sm },
  tabHeader: { paddingLeft: space.lg },
  title: { paddingRight: space.sm },
});
