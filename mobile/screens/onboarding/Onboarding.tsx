import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ForgotPin } from '@/components/profile/ForgotPin';
import { RouteFrame } from '@/navigation/RouteFrame';
import { useAppSelector } from '@/store/hooks';
import { selectSessionStatus, selectUser } from '@/store/session';
import { ChoosePinScreen } from './ChoosePinScreen';
import { CodeScreen } from './CodeScreen';
import { NameScreen } from './NameScreen';
import type { OnboardingParams } from './params';
import { UnlockScreen } from './UnlockScreen';
import { WelcomeScreen } from './WelcomeScreen';

const { Navigator, Screen } = createNativeStackNavigator<OnboardingParams>();

/** The session decides the step, so a sign-up that was interrupted resumes where it stopped. */
export function Onboarding() {
  const status = useAppSelector(selectSessionStatus);
  const user = useAppSelector(selectUser);
  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <RouteFrame {...props} />}
    >
      {status === 'signedOut' && (
        <>
          <Screen name="Welcome" component={WelcomeScreen} />
          <Screen name="Code" component={CodeScreen} />
        </>
      )}
      {status === 'needsPin' && (
        <>
          <Screen name="Unlock" component={UnlockScreen} />
          <Screen name="ForgotPin">{() => <ForgotPin />}</Screen>
        </>
      )}
      {user &&
        (user.displayName ? (
          <Screen name="ChoosePin" component={ChoosePinScreen} />
        ) : (
          <Screen name="Name" component={NameScreen} />
        ))}
    </Navigator>
  );
}
