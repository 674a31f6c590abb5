import { selectOnline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';

/** Whether the server can be reached. */
export const useOnline = () => useAppSelector(selectOnline);
