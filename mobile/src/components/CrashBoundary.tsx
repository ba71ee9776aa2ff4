import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { useAppDispatch } from '../store/hooks';
import { reportError } from '../store/reportError';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

function CrashMessage({ resetErrorBoundary }: FallbackProps) {
  const t = useStrings(commonStrings);
  return (
    <Column justify="center" flex>
      <EmptyState
        icon={TriangleAlert}
        tone="red"
        title={t('crashTitle')}
        message={t('unknownError')}
        action={{ label: t('retry'), onPress: resetErrorBoundary }}
      />
    </Column>
  );
}

/** Confines a rendering error to its children, reports it and offers a retry. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary FallbackComponent={CrashMessage} onError={error => dispatch(reportError(error))}>
      {children}
    </ErrorBoundary>
  );
}
