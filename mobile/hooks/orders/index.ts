export { useBasket, type Basket } from './useBasket';
export { usePlaceOrder } from './usePlaceOrder';
export { useToShipCount } from './useToShipCount';
