export { Editor } from './Editor';
export { Gutter } from './Gutter';
export { ItemField } from './ItemField';
export { MyShopPane } from './MyShopPane';
export { PhotoStrip } from './PhotoStrip';
export { ShopsPane } from './ShopsPane';
export { ShopWindow } from './ShopWindow';
