import { ErrorBoundary } from '@sentry/react-native';
import { hide as hideSplash } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';
import { ErrorState, Screen } from '@/components/ui';
import { forgetLink } from './forget-link';

/** Catches a screen that fails to draw, reports it if crash reports are on, and offers a way back. */
export function CrashBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary onError={() => hideSplash()} fallback={Crashed}>
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetError }: { resetError: () => void }) {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Zagaye could not show this screen. Your money and messages are not affected."
        onRetry={() => {
          forgetLink();
          resetError();
        }}
      />
    </Screen>
  );
}
