import { cellLook, unpaidLook, type Circle, type CircleMember } from '@zagaye/contract';

/** A circle as one member sees it on one day. */
export interface CircleView {
  circle: Circle;
  me: CircleMember;
  /** The day in Lagos, by the server's clock. */
  today: string;
  /** Each member's short name, in turn order. */
  names: string[];
}

export const roundAt = ({ circle }: CircleView, round: number) => circle.rounds[round - 1]!;

/** The member at a position, who is also the collector of the round with that number. */
export const memberAt = ({ circle }: CircleView, position: number) => circle.members[position - 1]!;

export const memberWithId = ({ circle }: CircleView, userId: string) =>
  circle.members.find((member) => member.userId === userId)!;

/** A member's short name, or `you` where the member is the reader. */
export const nameAt = ({ me, names }: CircleView, position: number, you = 'You') =>
  position === me.position ? you : names[position - 1]!;

export function lookAt(view: CircleView, round: number, position: number) {
  const column = roundAt(view, round);
  return cellLook(column, position, unpaidLook(view.circle, column, view.today));
}

/** A round's members, parted by whether they have paid it. */
export function splitByPaid(view: CircleView, round: number) {
  const hasPaid = ({ position }: CircleMember) =>
    roundAt(view, round).states[position - 1] === 'paid';
  const { members } = view.circle;
  return { paid: members.filter(hasPaid), unpaid: members.filter((member) => !hasPaid(member)) };
}
