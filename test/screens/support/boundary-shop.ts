import { ITEM_RULES, naira, routes } from '@zagaye/contract';
import { ankara } from '../../../dev/server/seed/drawings/cloth';
import { uploadDrawing } from '../../../dev/server/seed/drawings/upload';
import type { World } from '../../support/server/world';

const PHOTO_COLORS = ['#0f766e', '#b3204b', '#1f3f94', '#5b2a86', '#a8431c'];

export const LONGEST_SHOP_NAME = 'Ìyá Olúwadámilọ́lá and Daughters Aṣọ Òkè, Lace & Beads Stores';
export const LONGEST_TITLE =
  'Hand-beaded bridal aṣọ òkè with gèlè, ìpèlé and fìlà, woven to order in Ìsẹ́yìn 2';

/** Creates a shop and a buyer whose names, title, price, stock and photo count are at their maximum. */
export async function createBoundaryShop(world: World) {
  const [seller, buyer] = await Promise.all([
    world.signUp({ name: 'Olúwadámilọ́lá Mofiyinfolúwa Adébáyọ̀-Ògúnlẹ́yẹ Akínwándé-Coker', tier: 2 }),
    world.signUp({
      name: 'Chukwunonyelum Nwakaego Onyekachukwu Ezenwachukwu-Okwuosa Jr',
      tier: 2,
      balanceKobo: naira(5_000_000),
    }),
  ]);
  const description = 'Woven by hand on narrow looms, then beaded over six weeks. '.repeat(16);
  const shop = await seller.call(routes.saveShop, { name: LONGEST_SHOP_NAME, description });
  const item = await seller.call(routes.createItem, {
    title: LONGEST_TITLE,
    description,
    priceKobo: ITEM_RULES.maxPriceKobo,
    stock: ITEM_RULES.maxStock,
    photos: await Promise.all(
      PHOTO_COLORS.map((color) => uploadDrawing(seller, ankara(color, '#f6b91c', '#d9412b'))),
    ),
  });
  return { seller, buyer, shop, item };
}
