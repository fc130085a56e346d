/** Creates a member and returns calls that act as either side of their thread with `gym`. */
export async function createThreadFixture(server, gym, memberFields) {
  const member = await server.createUser({ displayName: 'Camila Reyes', ...memberFields });
  const threadKey = { gymId: gym.gymId, memberId: member.uid };
  const threadId = `${gym.gymId}_${member.uid}`;
  const userIds = { member: member.uid, owner: gym.owner.uid };
  const callAs = (role, name, input) => server.call(name, { ...threadKey, role, ...input }, userIds[role]);

  async function listMessages() {
    const messages = await server.list('messages', { threadId });
    return messages.sort((first, second) => first.sequence - second.sequence);
  }

  return {
    member,
    threadKey,
    callAs,
    sendAs: (role, text, input) => callAs(role, 'sendMessage', { text, ...input }),
    readThread: () => server.read('threads', threadId),
    listMessages,
  };
}
