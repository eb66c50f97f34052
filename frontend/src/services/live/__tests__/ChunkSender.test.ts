import { appendChunks, applyAck, createQueue } from '../../../../test/liveAudio';
import type { ClientMessage } from '../../api/types';
import { ChunkSender } from '../ChunkSender';
import type { PendingAudioQueue } from '../PendingAudioQueue';

function createSender(queue: PendingAudioQueue) {
  const messages: ClientMessage[] = [];
  const sender = new ChunkSender(queue, (message) => messages.push(message), {
    type: 'start',
    sourceLang: 'en',
    targetLang: 'vi',
    nextSegmentIndex: 0,
  });
  return { sender, messages, getTypes: () => messages.map(({ type }) => type) };
}

it('sends swap before the first chunk of a new pair', () => {
  const queue = createQueue(1);
  appendChunks(queue, 2, { sourceLang: 'zh', targetLang: 'en' });
  const { sender, messages } = createSender(queue);
  sender.sendPending('recording');
  expect(messages.slice(1)).toMatchObject([
    { seq: 0 },
    { type: 'swap', sourceLang: 'zh', targetLang: 'en' },
    { seq: 1 },
    { seq: 2 },
  ]);
});

it('replays a pause between the chunks around it', () => {
  const queue = createQueue(1);
  appendChunks(queue, 1, { followsPause: true });
  const { sender, getTypes } = createSender(queue);
  sender.sendPending('recording');
  expect(getTypes()).toEqual(['start', 'audio', 'pause', 'audio']);
});

it('sends one pause for a pause made while connected', () => {
  const queue = createQueue(1);
  const { sender, getTypes } = createSender(queue);
  sender.sendPending('paused');
  sender.sendPending('paused');
  appendChunks(queue, 1, { followsPause: true });
  sender.sendPending('recording');
  expect(getTypes()).toEqual(['start', 'audio', 'pause', 'audio']);
});

it.each([
  ['paused', 'pause'],
  ['ended', 'end'],
] as const)('when %s, holds back %s until flow control lets the last chunk out', (phase, type) => {
  const queue = createQueue(601);
  const { sender, messages } = createSender(queue);
  sender.sendPending(phase);
  applyAck(queue, 0);
  sender.sendPending(phase);
  sender.sendPending(phase);
  expect(messages.slice(600)).toMatchObject([{ seq: 599 }, { seq: 600 }, { type }]);
});
