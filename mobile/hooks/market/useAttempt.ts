import { useToast } from '@/components/ui';
import { errorText } from '@/utils/errors';

/** Awaits a mutation that has no form to show its failure, and tells whether it worked. */
export function useAttempt() {
  const toast = useToast();
  return async (request: { unwrap(): Promise<unknown> }, success?: string) => {
    try {
      await request.unwrap();
      if (success) toast.success(success);
      return true;
    } catch (error) {
      toast.error(errorText(error));
      return false;
    }
  };
}
