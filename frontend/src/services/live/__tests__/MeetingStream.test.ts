import { FakeKeyValueStore } from '../../../../test/FakeKeyValueStore';
import { createQueue, listSeqs } from '../../../../test/liveAudio';
import { ManualTransport } from '../../../../test/ManualTransport';
import type { SegmentMessage, ServerMessage } from '../../api/types';
import { MeetingStream } from '../MeetingStream';
import { PendingAudioRepository } from '../PendingAudioRepository';
import { PendingAudioWriter } from '../PendingAudioWriter';

const FINAL: SegmentMessage = {
  type: 'segment',
  index: 3,
  startMs: 0,
  endMs: 500,
  spokenLang: 'en',
  targetLang: 'vi',
  originalText: 'Hello team',
  translatedText: 'Chào cả nhóm',
  isFinal: true,
};

/** A stream that has sent chunks 0 to 9 on its first socket. */
async function startStream() {
  const transport = new ManualTransport();
  const queue = createQueue();
  const listener = {
    getGlossary: () => [],
    saveFinal: jest.fn().mockResolvedValue(undefined),
    onCaption: jest.fn(),
    onPartialDiscarded: jest.fn(),
    onPartialsCleared: jest.fn(),
    onStatusChange: jest.fn(),
    onAudioDropped: jest.fn(),
    onComplete: jest.fn(),
  };
  const stream = new MeetingStream(
    {
      transport,
      network: { subscribe: () => jest.fn() },
      tokens: { getAccessToken: async () => 'token', refreshAccessToken: async () => 'token' },
      queue,
      writer: new PendingAudioWriter(
        queue,
        new PendingAudioRepository(new FakeKeyValueStore()),
        [],
      ),
      pair: { sourceLang: 'en', targetLang: 'vi' },
      lastFinal: null,
    },
    listener,
  );
  const record = (chunkCount: number) =>
    listSeqs(1, chunkCount).forEach(() => stream.appendAudio(new Int16Array(1_600)));
  async function receive(...messages: ServerMessage[]) {
    messages.forEach((message) => transport.lastSocket.emitMessage(message));
    await jest.advanceTimersByTimeAsync(0);
  }
  async function openNextSocket() {
    await jest.advanceTimersByTimeAsync(500);
    transport.lastSocket.listener.onOpen();
    return transport.lastSocket;
  }
  function reconnect(code = 1006) {
    transport.lastSocket.emitClose(code);
    return openNextSocket();
  }

  stream.start();
  await openNextSocket();
  record(10);
  return { stream, transport, queue, listener, record, receive, reconnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('reconnecting', () => {
  it('resends from the chunk after the last ack', async () => {
    const { receive, reconnect } = await startStream();
    await receive(FINAL, { type: 'ack', seq: 6 });
    expect((await reconnect()).sentSeqs).toEqual([7, 8, 9]);
  });

  it('resends from the end of a final whose ack was lost', async () => {
    const { receive, reconnect } = await startStream();
    await receive(FINAL);
    expect((await reconnect()).sentSeqs).toEqual([5, 6, 7, 8, 9]);
  });

  it('continues the index after the last saved final', async () => {
    const { receive, reconnect } = await startStream();
    await receive(FINAL, { ...FINAL, index: 4, isFinal: false });
    expect((await reconnect()).sentMessages[0]).toMatchObject({ nextSegmentIndex: 4 });
  });

  it('starts with the pair of the oldest pending chunk', async () => {
    const { stream, record, reconnect } = await startStream();
    stream.setLanguages({ sourceLang: 'zh', targetLang: 'en' });
    record(1);
    expect((await reconnect()).sentMessages[0]).toMatchObject({ sourceLang: 'en' });
  });

  it('removes the partials', async () => {
    const { listener, reconnect } = await startStream();
    await reconnect();
    expect(listener.onPartialsCleared).toHaveBeenCalledTimes(1);
  });

  it('continues after a final that is not saved yet', async () => {
    const { listener, receive, reconnect } = await startStream();
    listener.saveFinal.mockRejectedValue(new Error('disk full'));
    await receive(FINAL);
    const socket = await reconnect();
    expect(socket.sentMessages[0]).toMatchObject({ nextSegmentIndex: 4 });
    expect(socket.sentSeqs).toEqual([5, 6, 7, 8, 9]);
  });

  it('keeps backing off from close code 1013 after a rejected utterance', async () => {
    const { transport, receive, reconnect } = await startStream();
    await reconnect(1013);
    await receive({ ...FINAL, originalText: '', translatedText: '' });
    transport.lastSocket.emitClose(1013);
    await jest.advanceTimersByTimeAsync(499);
    expect(transport.sockets).toHaveLength(2);
  });

  it('keeps backing off while the server sends only heartbeats', async () => {
    const { transport, receive, reconnect } = await startStream();
    await reconnect(1011);
    await receive({ type: 'ack', seq: -1 });
    transport.lastSocket.emitClose(1011);
    await jest.advanceTimersByTimeAsync(499);
    expect(transport.sockets).toHaveLength(2);
  });
});

describe('saving', () => {
  it('does not count an ack while an earlier final is unsaved', async () => {
    const { queue, listener, receive } = await startStream();
    listener.saveFinal.mockRejectedValue(new Error('disk full'));
    await receive(FINAL, { type: 'ack', seq: 9 });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(queue.countChunksAfter(-1)).toBe(10);
  });

  it('counts the ack once a retry has saved the final', async () => {
    const { queue, listener, receive } = await startStream();
    listener.saveFinal.mockRejectedValueOnce(new Error('disk full'));
    await receive(FINAL, { type: 'ack', seq: 9 });
    await jest.advanceTimersByTimeAsync(2_000);
    expect(queue.countChunksAfter(-1)).toBe(0);
  });

  it('lets nothing replace a final', async () => {
    const { listener, receive } = await startStream();
    await receive(FINAL, { ...FINAL, isFinal: false }, FINAL);
    expect(listener.onCaption).toHaveBeenCalledTimes(1);
    expect(listener.saveFinal).toHaveBeenCalledTimes(1);
  });

  it('saves two finals with the same text', async () => {
    const { listener, receive } = await startStream();
    await receive(FINAL, { ...FINAL, index: 4, startMs: 500, endMs: 1_000 });
    expect(listener.saveFinal).toHaveBeenCalledTimes(2);
  });

  it('stops retrying when the stream stops', async () => {
    const { stream, listener, receive } = await startStream();
    listener.saveFinal.mockRejectedValue(new Error('disk full'));
    await receive(FINAL);
    await stream.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('ending', () => {
  it('resends end on each connection', async () => {
    const { stream, reconnect } = await startStream();
    stream.end();
    expect((await reconnect()).sentMessages.at(-1)).toEqual({ type: 'end' });
  });

  it('completes on close code 1000 after the last ack', async () => {
    const { stream, transport, listener, receive } = await startStream();
    stream.end();
    await receive({ type: 'ack', seq: 9 });
    transport.lastSocket.emitClose(1000);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listener.onComplete).toHaveBeenCalledTimes(1);
    expect(transport.sockets).toHaveLength(1);
  });

  it('does not complete on close code 1000 while audio is unacknowledged', async () => {
    const { stream, listener, reconnect } = await startStream();
    stream.end();
    await reconnect(1000);
    expect(listener.onComplete).not.toHaveBeenCalled();
  });

  it('neither completes nor reconnects while the last final is unsaved', async () => {
    const { stream, transport, listener, receive } = await startStream();
    listener.saveFinal.mockRejectedValue(new Error('disk full'));
    stream.end();
    await receive(FINAL, { type: 'ack', seq: 9 });
    transport.lastSocket.emitClose(1000);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listener.onComplete).not.toHaveBeenCalled();
    expect(transport.sockets).toHaveLength(1);
  });

  it('completes without a connection when no audio is pending', async () => {
    const { stream, transport, listener, receive } = await startStream();
    await receive({ type: 'ack', seq: 9 });
    transport.lastSocket.emitClose();
    stream.end();
    await jest.advanceTimersByTimeAsync(0);
    expect(listener.onComplete).toHaveBeenCalledTimes(1);
  });
});
