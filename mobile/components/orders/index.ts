export { BuyingPane } from './BuyingPane';
export { MakeOrderSheet } from './MakeOrderSheet';
export { OrderCard } from './OrderCard';
export { SellingPane } from './SellingPane';
export { ShopButton } from './ShopButton';
export { ShopSheet } from './ShopSheet';
