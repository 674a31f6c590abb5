import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** What went wrong, in a few words. */
  title?: string;
  /** The cause, where it is known. */
  message?: string;
  /** Adds a "Try again" button. */
  onRetry?: () => void;
}

export function ErrorState({
  title = 'That did not load',
  message = 'Check your connection.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="late"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
