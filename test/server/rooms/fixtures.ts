import { type Input, type Room, routes } from '@zagaye/contract';
import type { Member } from '../../support/server';

export const openRoom = (owner: Member, details: Partial<Input<typeof routes.createRoom>> = {}) =>
  owner.call(routes.createRoom, {
    name: 'Yaba Neighbours',
    description: 'Light, water and security',
    category: 'neighbourhood',
    feeKobo: 0,
    ...details,
  });

export async function join({ id }: Room, ...joiners: Member[]) {
  for (const joiner of joiners) await joiner.call(routes.joinRoom, { id });
}

export const standingOf = async (member: Member, { id }: Room) =>
  (await member.call(routes.getRoom, { id })).myStanding;

export const remove = (remover: Member, { id }: Room, member: Member) =>
  remover.attempt(routes.removeRoomMember, { id, userId: member.id });
