import { ActivityIndicator } from 'react-native';
import { useTheme, type Tone } from '@/theme';

interface SpinnerProps {
  /** What is being waited for. Leave it out inside a control that already says it is busy. */
  label?: string;
  /** A colour role. */
  tone?: Tone;
  /** For a whole screen's wait. */
  large?: boolean;
}

export function Spinner({ label, tone = 'accent', large }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      color={colors[tone]}
      size={large ? 'large' : 'small'}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
