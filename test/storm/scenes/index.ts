import type { Dice } from '../dice';
import type { Town } from '../town';
import { visitCircles } from './circles';
import { chat, visitAuction, visitRoom } from './community';
import { handleOrder, shop } from './orders';
import { bankOutage, chargePot, chargeWallet, passTime, reverseSomething } from './outside';
import { overspend, rushTheCap, spree, transfer, visitBank } from './wallets';

type Scene = (town: Town, dice: Dice) => Promise<void>;

const MIX: [Scene, weight: number][] = [
  [transfer, 24],
  [visitBank, 36],
  [overspend, 3],
  [spree, 3],
  [rushTheCap, 4],
  [shop, 30],
  [handleOrder, 45],
  [visitCircles, 45],
  [visitRoom, 15],
  [visitAuction, 21],
  [chat, 45],
  [reverseSomething, 12],
  [chargeWallet, 4],
  [chargePot, 3],
  [bankOutage, 1],
  [passTime, 24],
];

const DECK = MIX.flatMap(([scene, weight]) => Array<Scene>(weight).fill(scene));

export const playScene: Scene = (town, dice) => dice.pick(DECK)(town, dice);
