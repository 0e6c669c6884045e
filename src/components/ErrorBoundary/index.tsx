import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary as ReactErrorBoundary} from 'react-error-boundary';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';

interface ErrorBoundaryProps {
  children: ReactNode;
  onBack?: () => void;
}

/** Confines a rendering error to one screen. */
export function ErrorBoundary({
  children,
  onBack,
}: ErrorBoundaryProps): ReactElement {
  return (
    <ReactErrorBoundary
      fallbackRender={({resetErrorBoundary}) => (
        <Screen>
          <EmptyState
            icon="alert-circle-outline"
            title={translate('common.screenError.title')}
            message={translate('common.screenError.message')}>
            <Button
              label={translate('common.retry')}
              onPress={() => resetErrorBoundary()}
            />
            {onBack && (
              <Button
                variant="secondary"
                label={translate('common.back')}
                onPress={onBack}
              />
            )}
          </EmptyState>
        </Screen>
      )}>
      {children}
    </ReactErrorBoundary>
  );
}
