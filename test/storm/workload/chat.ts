import { routes } from '@zagaye/contract';
import type { ScenarioContext, User } from '../context';

export async function sendChatMessage({ random, users, groupId }: ScenarioContext) {
  const [sender, { id: userId }] = random.pickMany(users, 2) as [User, User];
  const conversationId = random.nextBoolean(0.5)
    ? groupId
    : (await sender.callOrThrow(routes.createConversation, { type: 'direct', userId })).id;
  await sender.sendMessage(conversationId, `How market? ${random.nextInt(1, 1_000_000)}`);
}
