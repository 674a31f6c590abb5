import { type Input, naira, type Room, routes } from '@zagaye/contract';
import type { Member } from '../client/member';
import { ankara } from './drawings/cloth';
import { uploadDrawing } from './drawings/upload';
import type { SeedPart } from './part';

async function openRoom(
  owner: Member,
  joiners: Member[],
  details: Input<typeof routes.createRoom>,
) {
  const room = await owner.call(routes.createRoom, details);
  for (const joiner of joiners) {
    if (room.feeKobo > 0) await joiner.pay({ purpose: 'room_fee', recipient: { roomId: room.id } });
    else await joiner.call(routes.joinRoom, { id: room.id });
  }
  return room;
}

export const seedRooms: SeedPart = ({ cast, at, say }) => {
  const { amaka, kemi, tunde, chidi, hauwa, bisi, emeka, zainab, femi, ngozi, dayo, musa, ife } =
    cast;
  let neighbours: Room;
  let traders: Room;

  at(29, '09:00', async () => {
    await openRoom(ife, [zainab, dayo], {
      name: 'Saturday Sewing Class',
      description:
        'Patterns, cutting and finishing for beginners. Notes and photos after every lesson.',
      category: 'class',
      feeKobo: naira(2_000),
    });
    await openRoom(ngozi, [emeka, chidi, bisi, femi], {
      name: 'St Agnes Choir',
      description: 'Practice times, hymns for Sunday and lifts home.',
      category: 'faith',
      feeKobo: 0,
    });
    await openRoom(musa, [femi, dayo, emeka], {
      name: 'Surulere Sunday Football',
      description: 'Five-a-side at seven. Bring a white shirt and a dark one.',
      category: 'other',
      feeKobo: 0,
    });
    traders = await openRoom(bisi, [kemi, hauwa, ngozi, ife, zainab], {
      name: 'Lagos Fabric Wholesale',
      description:
        'Bale prices every morning, suppliers we have used ourselves, and shared transport from Aba and Kano.',
      category: 'trade',
      feeKobo: naira(500),
      photoUrl: await uploadDrawing(bisi, ankara('#1f3f94', '#ff9f1c', '#e63946')),
    });
    neighbours = await openRoom(
      tunde,
      [dayo, amaka, kemi, chidi, hauwa, emeka, femi, ngozi, musa],
      {
        name: 'Yaba Neighbours',
        description: 'Light, water, security and who knows a good plumber, from Sabo to Alagomeji.',
        category: 'neighbourhood',
        feeKobo: 0,
      },
    );
    await tunde.call(routes.setRoomRole, { id: neighbours.id, userId: dayo.id, role: 'admin' });
  });

  at(2, '07:40', () =>
    say(bisi, traders.conversationId, 'Ankara is ₦96,000 a bundle at Idumota today.'),
  );
  at(2, '07:55', () =>
    say(
      hauwa,
      traders.conversationId,
      'My Kano truck leaves on Friday. There is room for two bales.',
    ),
  );
  at(1, '17:10', () =>
    say(
      tunde,
      neighbours.conversationId,
      'Street clean-up is this Saturday from 7. Please come out.',
    ),
  );
  at(1, '17:25', () =>
    say(
      ngozi,
      neighbours.conversationId,
      'I will bring rakes. Has anyone had light since morning?',
    ),
  );
  at(1, '19:42', () => say(dayo, neighbours.conversationId, 'Light don come'));
};
