import { type Input, naira, routes } from '@zagaye/contract';
import sharp from 'sharp';
import type { Member } from '../../support/server';

export const openShop = (seller: Member, name = 'Kemi Fabrics') =>
  seller.call(routes.saveShop, { name, description: 'Balogun Market, shop 14' });

export const addItem = (seller: Member, details: Partial<Input<typeof routes.createItem>> = {}) =>
  seller.call(routes.createItem, {
    title: 'Adire, 5 yards',
    priceKobo: naira(8_500),
    stock: 3,
    ...details,
  });

export const plainPhoto = (background = '#282a7c') =>
  sharp({ create: { width: 64, height: 64, channels: 3, background } })
    .jpeg()
    .toBuffer();

export const uploadPhoto = async (member: Member) => (await member.upload(await plainPhoto())).url;
