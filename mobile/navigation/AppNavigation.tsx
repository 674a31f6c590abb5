import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useRef } from 'react';
import { Onboarding } from '@/screens/onboarding';
import { selectRestored } from '@/store/connection/slice';
import { useAppSelector } from '@/store/hooks';
import { selectSessionStatus, useGetMeQuery } from '@/store/session';
import { useAppFonts, useStyles, type Theme } from '@/theme';
import { forgetLink } from './forget-link';
import { linking } from './links';
import { SignedInStack } from './SignedInStack';

const DOCUMENT_TITLE = { formatter: () => 'Zagaye' };

/** The splash until fonts and stored state are ready, then onboarding or the app itself. */
export function AppNavigation() {
  const theme = useStyles(createNavigationTheme);
  const fontsReady = useAppFonts();
  const restored = useAppSelector(selectRestored);
  const status = useAppSelector(selectSessionStatus);
  const ready = fontsReady && restored;
  const signedIn = restored && status === 'signedIn';

  useGetMeQuery(undefined, {
    skip: !restored || status === 'signedOut' || status === 'needsPin',
    selectFromResult: () => ({}),
  });

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  // Whoever signs in next must not land where the last account left off.
  const wasSignedIn = useRef(false);
  useEffect(() => {
    if (wasSignedIn.current && !signedIn) forgetLink();
    wasSignedIn.current = signedIn;
  }, [signedIn]);

  if (!ready) return null;
  // Onboarding takes no links, which leaves one waiting until the user is in.
  return (
    <NavigationContainer
      key={String(signedIn)}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      linking={signedIn ? linking : undefined}
    >
      {signedIn ? <SignedInStack /> : <Onboarding />}
    </NavigationContainer>
  );
}

const createNavigationTheme = ({ scheme, colors }: Theme) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.line,
    notification: colors.accentFill,
  },
});
