"""Speech probabilities from the Silero voice activity model."""

from collections.abc import Sequence
from importlib.metadata import distribution
from itertools import pairwise

import numpy as np
from onnxruntime import InferenceSession, SessionOptions

from app.schemas.live import CHUNK_SAMPLES

FRAME_MS = 32
FRAME_SAMPLES = 512
# The model reads each frame together with the end of the previous one.
CONTEXT_SAMPLES = 64
SAMPLE_BYTES = 2
FRAME_BYTES = FRAME_SAMPLES * SAMPLE_BYTES
WINDOW_BYTES = (CONTEXT_SAMPLES + FRAME_SAMPLES) * SAMPLE_BYTES
STATE_SHAPE = (1, 1, 128)
MODEL_PATH = "silero_vad/data/silero_vad_16k_sequence.onnx"


def load_voice_activity_model() -> InferenceSession:
    """Load the model from its package's data. Importing the package would need PyTorch."""
    options = SessionOptions()
    options.inter_op_num_threads = 1
    options.intra_op_num_threads = 1
    path = distribution("silero-vad").locate_file(MODEL_PATH)
    return InferenceSession(str(path), options, providers=["CPUExecutionProvider"])


class VoiceActivityDetector:
    """Holds the model's state for consecutive chunks, starting at first_seq."""

    def __init__(self, model: InferenceSession, first_seq: int) -> None:
        self._model = model
        self._hidden_state = np.zeros(STATE_SHAPE, np.float32)
        self._cell_state = np.zeros(STATE_SHAPE, np.float32)
        # Frames are aligned to meeting time, so a resumed connection scores the same frames.
        frame_offset = first_seq * CHUNK_SAMPLES % FRAME_SAMPLES
        self._pcm = bytes((CONTEXT_SAMPLES + frame_offset) * SAMPLE_BYTES)

    def score_chunks(self, chunks: Sequence[bytes]) -> list[list[float]]:
        """Return the speech probabilities of the 3 or 4 frames that each chunk completes.

        They are the same however the chunks are grouped into calls.
        """
        windows: list[bytes] = []
        boundaries = [0]
        for chunk in chunks:
            pcm = self._pcm + chunk
            offsets = range(0, len(pcm) - WINDOW_BYTES + 1, FRAME_BYTES)
            windows += [pcm[offset : offset + WINDOW_BYTES] for offset in offsets]
            boundaries.append(len(windows))
            self._pcm = pcm[len(offsets) * FRAME_BYTES :]
        frames = np.frombuffer(b"".join(windows), "<i2").astype(np.float32)
        frames /= 32768
        probabilities, self._hidden_state, self._cell_state = self._model.run(
            ["speech_probs", "hn", "cn"],
            {
                "input": frames.reshape(len(windows), -1),
                "h": self._hidden_state,
                "c": self._cell_state,
            },
        )
        scores: list[float] = probabilities.ravel().tolist()
        return [scores[start:end] for start, end in pairwise(boundaries)]
