import { type Input, naira, routes } from '@zagaye/contract';
import type { Member } from '../client/member';
import { adire, ankara, asoOke, lace } from './drawings/cloth';
import { basinOf, kegOf } from './drawings/foodstuff';
import { uploadDrawing } from './drawings/upload';
import type { SeedPart } from './part';

type Goods = [
  title: string,
  price: number,
  stock: number,
  description: string,
  ...drawings: string[],
];

const FABRICS: Goods[] = [
  [
    'Adire, 5 yards',
    8_500,
    200,
    'Cotton, tied and dyed by hand in Abeokuta. Wash it alone the first time.',
    adire('#282a7c', '#e6ebff'),
    adire('#16406e', '#bfe3f5'),
  ],
  ['Head tie', 1_500, 300, 'Crisp gele that holds its shape all day.', adire('#a8431c', '#ffe9d6')],
  [
    'Ankara, 6 yards',
    12_000,
    150,
    'Wax print that keeps its colour. Ask about aso ebi quantities.',
    ankara('#0f766e', '#f6b91c', '#d9412b'),
    ankara('#b3204b', '#ffd9a0', '#1f6fb5'),
  ],
  [
    'Aṣọ òkè set',
    18_500,
    80,
    'Woven in Iseyin: gele, ipele and fila to match.',
    asoOke('#6d1535', '#2d1230', '#e3b658'),
  ],
  [
    'Cord lace, 5 yards',
    32_000,
    60,
    'Soft, heavy lace for weddings and thanksgiving.',
    lace('#1c6b52', '#e9f5df'),
  ],
  [
    'Kampala, 4 yards',
    6_000,
    150,
    'Light cotton for bubu and shirts.',
    adire('#5b2a86', '#ffd66b'),
  ],
];

const FOODSTUFF: Goods[] = [
  [
    'Ofada rice, 5 kg',
    14_000,
    120,
    'Picked clean of stones.',
    basinOf('#2f6f62', ['#eadfc4', '#f8f1de', '#d9c49a'], [12, 4]),
  ],
  [
    'Palm oil, 5 litres',
    9_500,
    90,
    'Fresh from Nsukka, with nothing added.',
    kegOf('#f4dfb0', '#c63d12'),
  ],
  [
    'Tomatoes, small basin',
    7_000,
    60,
    'In from Jos every Tuesday and Friday.',
    basinOf('#dcebd0', ['#c9281c', '#e2412a', '#ee5b34'], [38, 33]),
  ],
  [
    'Honey beans, paint bucket',
    6_500,
    100,
    'Sweet oloyin that cooks quickly.',
    basinOf('#f0e2cf', ['#9a562b', '#b9733f', '#cf9159'], [15, 10]),
  ],
  [
    'Yellow garri, paint bucket',
    3_200,
    200,
    'Dry and well fried.',
    basinOf('#39508f', ['#e9c256', '#f4d878', '#dcae3c'], [5, 4]),
  ],
];

async function openShop(seller: Member, shop: Input<typeof routes.saveShop>, goods: Goods[]) {
  await seller.call(routes.saveShop, shop);
  // A shop shows its newest item first.
  for (const [title, price, stock, description, ...drawings] of goods.toReversed()) {
    const photos = await Promise.all(drawings.map((svg) => uploadDrawing(seller, svg)));
    await seller.call(routes.createItem, {
      title,
      priceKobo: naira(price),
      stock,
      description,
      photos,
    });
  }
}

export const seedShops: SeedPart = ({ cast, at }) => {
  at(30, '08:00', async () => {
    await openShop(
      cast.chidi,
      {
        name: 'Chidi Foodstuff',
        description:
          'Rice, beans, garri and oil at Oyingbo Market, line C. We deliver around Yaba.',
      },
      FOODSTUFF,
    );
    await openShop(
      cast.kemi,
      {
        name: 'Kemi Fabrics',
        description: 'Adire, ankara and lace at Balogun Market, shop 14. Open Monday to Saturday.',
      },
      FABRICS,
    );
  });
};
