import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { routes } from '@zagaye/contract';
import type { Member } from '../client/member';
import { asoOke, lace } from './drawings/cloth';
import { uploadDrawing } from './drawings/upload';
import type { Seed, SeedPart } from './part';

type Content = Parameters<Seed['say']>[2];

const photo = async (member: Member, drawing: string, body?: string): Promise<Content> => ({
  kind: 'photo',
  mediaUrl: await uploadDrawing(member, drawing),
  body,
});

async function voiceNote(member: Member): Promise<Content> {
  const { url } = await member.upload(await readFile(join(__dirname, 'talking-drum.m4a')));
  return { kind: 'voice', mediaUrl: url };
}

async function readEverything(member: Member) {
  const { items } = await member.call(routes.listConversations);
  for (const { id } of items.filter((chat) => chat.unreadCount > 0)) {
    await member.call(routes.markConversationRead, { id });
  }
}

export const seedChats: SeedPart = ({ cast, at, say, directChat }) => {
  const { amaka, kemi, tunde, hauwa, ngozi, bisi, zainab, musa, sade } = cast;
  const tell = async (from: Member, to: Member, content: Content) =>
    say(from, await directChat(from, to), content);

  let wedding = '';
  at(20, '19:00', async () => {
    const userIds = [ngozi, bisi, zainab, hauwa, sade].map(({ id }) => id);
    ({ id: wedding } = await amaka.call(routes.createConversation, {
      type: 'group',
      title: 'Chioma’s Wedding',
      userIds,
    }));
    await say(amaka, wedding, 'Ladies, the date is fixed! Let us settle the aso ebi here.');
  });
  at(20, '19:06', async () =>
    say(
      ngozi,
      wedding,
      await photo(ngozi, asoOke('#6B1230', '#D9A521', '#F6E7C1'), 'Wine and gold. ₦12,000 each.'),
    ),
  );
  at(20, '19:08', () => say(bisi, wedding, 'Ó dára gan! Count me in.'));
  at(20, '19:15', () => say(zainab, wedding, 'Beautiful. Does it come with gele?'));
  at(20, '19:17', () => say(ngozi, wedding, 'Yes o, gele and ipele.'));
  at(1, '12:30', () =>
    say(bisi, wedding, 'Who has a good tailor around Surulere? Mine has disappeared.'),
  );
  at(1, '12:34', () => say(sade, wedding, 'Try Mama Tobi on Adelabu. She no dey disappoint.'));

  at(24, '13:10', () =>
    tell(amaka, tunde, 'I bought fuel for the generator. Your half is ₦7,000.'),
  );
  at(24, '13:24', () => tell(amaka, tunde, 'Seen. Thank you, neighbour.'));
  at(1, '20:15', async () => tell(tunde, amaka, await voiceNote(tunde)));

  at(6, '10:02', () => tell(musa, kemi, 'Madam, I have delivered all six parcels.'));
  at(6, '10:12', () => tell(kemi, musa, 'Well done. I have sent your money.'));

  at(4, '17:45', () =>
    tell(amaka, sade, 'Welcome! Verify with your BVN so that I can send you money here.'),
  );

  at(3, '14:02', () => tell(amaka, ngozi, 'Did you find the lace for Mummy?'));
  at(3, '14:20', async () => {
    await tell(ngozi, amaka, 'I did, at Balogun. See it:');
    await tell(ngozi, amaka, await photo(ngozi, lace('#0F5F55', '#F3EBD3')));
  });

  at(2, '16:18', () => tell(hauwa, amaka, 'Sannu, Amaka. I left the pepper with your gateman.'));
  at(2, '16:21', () => tell(amaka, hauwa, 'You are too kind. How much?'));
  at(2, '16:22', () => tell(hauwa, amaka, 'Just ₦2,500.'));

  // Only the last day's messages are left unread.
  at(1, '07:00', () => Promise.all(Object.values(cast).map(readEverything)));
};
