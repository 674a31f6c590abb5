import { useGetMyShopQuery } from '@/store/market';
import { useCountOrdersQuery } from '@/store/orders/api';

/** How many paid orders wait for the user to ship them. */
export function useToShipCount(): number {
  const { data: shop } = useGetMyShopQuery();
  return useCountOrdersQuery({ role: 'selling' }, { skip: !shop }).data?.paid ?? 0;
}
