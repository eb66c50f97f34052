import type { Microphone } from '../../src/types/services';

const PROCESSOR_NAME = 'capture';

/** Runs on the audio thread, and posts 2,048 samples at a time as 16-bit PCM. */
const PROCESSOR_SOURCE = `
  registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    samples = [];
    process([channels]) {
      for (const sample of channels[0] ?? []) {
        this.samples.push(Math.max(-1, Math.min(1, sample)) * 32767);
      }
      if (this.samples.length >= 2048) this.port.postMessage(Int16Array.from(this.samples.splice(0)));
      return true;
    }
  });
`;

/** Unprocessed audio, as a phone delivers it. */
function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Captures the computer's microphone at the browser's own sample rate. */
export function createBrowserMicrophone(): Microphone {
  let capture: { stream: MediaStream; context: AudioContext } | null = null;

  return {
    requestPermission: () =>
      openStream()
        .then(closeStream)
        .then(
          () => true,
          () => false,
        ),
    async startCapture(onAudio) {
      const stream = await openStream();
      const context = new AudioContext();
      capture = { stream, context };
      const source = new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' });
      await context.audioWorklet.addModule(URL.createObjectURL(source));
      const node = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 });
      node.port.onmessage = (event: MessageEvent<Int16Array>) =>
        onAudio({ samples: event.data, sampleRate: context.sampleRate });
      context.createMediaStreamSource(stream).connect(node);
    },
    async stopCapture() {
      if (!capture) return;
      const { stream, context } = capture;
      capture = null;
      closeStream(stream);
      await context.close();
    },
  };
}
