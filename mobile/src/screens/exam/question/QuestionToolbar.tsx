import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import { createStyles } from '../../../theme/ThemeContext';
import { size, space } from '../../../theme/tokens';

interface QuestionToolbarProps extends PropsWithChildren {
  index: number;
  /** The bookmark or flag button. */
  marker: ReactNode;
  onIndexChange(index: number): void;
  onOpenSheet(): void;
}

const ToolbarButton = memo(IconButton);

/** The bar beneath a `QuestionPager`. Its child is the main button. */
export function QuestionToolbar({
  index,
  marker,
  onIndexChange,
  onOpenSheet,
  children,
}: QuestionToolbarProps) {
  const t = useStrings(questionStrings);
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const showPrevious = useLatestCallback(() => onIndexChange(index - 1));
  return (
    <Row gap="sm" style={[styles.toolbar, { paddingBottom: space.md + bottom }]}>
      <ToolbarButton
        icon={ChevronLeft}
        label={t('previous')}
        color="secondary"
        disabled={index === 0}
        onPress={showPrevious}
      />
      {marker}
      <ToolbarButton
        icon={LayoutGrid}
        label={t('answerSheet')}
        color="secondary"
        onPress={onOpenSheet}
      />
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    paddingTop: space.md,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    borderTopWidth: size.border,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
