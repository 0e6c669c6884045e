import type {ReactElement, ReactNode} from 'react';
import {OverlayProvider} from 'components/Overlay';
import {ToastProvider} from 'components/Toast';
import {ThemeContext, type Theme} from 'theme';

interface UiProvidersProps {
  theme: Theme;
  children: ReactNode;
}

/** Provides the theme, overlays and toasts. Toasts are painted above overlays. */
export function UiProviders({theme, children}: UiProvidersProps): ReactElement {
  return (
    <ThemeContext value={theme}>
      <ToastProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </ToastProvider>
    </ThemeContext>
  );
}
