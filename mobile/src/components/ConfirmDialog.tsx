import { Modal, ScrollView, View } from 'react-native';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { createStyles } from '../theme/ThemeContext';
import { size, space } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog(props: ConfirmRequest) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onAnswer } = props;
  const t = useStrings(commonStrings);
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.scrim}>
        <Card gap="xl" style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false}>
            <Column gap="sm">
              <Text variant="heading" role="heading">
                {title}
              </Text>
              <Text color="secondary">{message}</Text>
            </Column>
          </ScrollView>
          <Row gap="sm" align="stretch">
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="secondary"
              flex={1}
              onPress={() => onAnswer(false)}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              flex={1}
              onPress={() => onAnswer(true)}
            />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: size.dialogMaxWidth, maxHeight: '80%', padding: space.xl },
}));
