import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { decodeWav } from './speechFixtures';

export interface ProcessorBehaviour {
  transcribe(samples: Int16Array): string;
  translate(text: string): string;
}

/** Serves the transcription and translation routes of the processors on loopback. */
export class ProcessorServer {
  isAvailable = true;
  private readonly server = createServer((request, response) => {
    // Reading fails when the API cancels a request or is killed.
    buffer(request).then(
      (body) => this.respond(request, body, response),
      () => response.destroy(),
    );
  });

  constructor(private readonly behaviour: ProcessorBehaviour) {
    // An idle connection that closes just as it is reused would be an unplanned fault.
    this.server.keepAliveTimeout = 0;
  }

  /** Resolves to the base URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/v1`;
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  private respond(request: IncomingMessage, body: Buffer, response: ServerResponse): void {
    if (!this.isAvailable) {
      response.writeHead(503).end();
    } else if (request.url === '/v1/audio/transcriptions') {
      const text = this.behaviour.transcribe(decodeWav(body.subarray(body.indexOf('RIFF'))));
      response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify({ text }));
    } else {
      const prompt: string = JSON.parse(body.toString()).messages[1].content;
      const content = this.behaviour.translate(/<speech>\n(.*)\n<\/speech>/s.exec(prompt)![1]!);
      const chunk = { choices: [{ delta: { content }, finish_reason: 'stop' }] };
      response
        .writeHead(200, { 'Content-Type': 'text/event-stream' })
        .end(`data: ${JSON.stringify(chunk)}\n\ndata: [DONE]\n\n`);
    }
  }
}
