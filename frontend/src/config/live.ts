/** Constants of the live meeting. docs/live-protocol.md explains the protocol's rules. */

export const SAMPLE_RATE = 16_000;
export const CHUNK_MS = 100;
export const CHUNKS_PER_SECOND = 1000 / CHUNK_MS;
export const CHUNK_SAMPLES = SAMPLE_RATE / CHUNKS_PER_SECOND;

// Meeting length.
export const MAX_DURATION_SEC = 3 * 60 * 60;
export const DURATION_WARNING_SEC = MAX_DURATION_SEC - 5 * 60;

// Capture.
export const CAPTURE_STALL_TIMEOUT_MS = 3_000;
/** Consecutive restarts without audio, after which the meeting pauses. */
export const MAX_CAPTURE_RESTARTS = 2;

// Pending audio.
export const MAX_PENDING_CHUNKS = 5 * 60 * CHUNKS_PER_SECOND;
export const OVERFLOW_BLOCK_CHUNKS = 10 * CHUNKS_PER_SECOND;
export const MAX_IN_FLIGHT_CHUNKS = 600;
/** The buffer is nearly full from the first count until it falls below the second. */
export const BUFFER_WARNING_CHUNKS = 4 * 60 * CHUNKS_PER_SECOND;
export const BUFFER_WARNING_RESET_CHUNKS = 3 * 60 * CHUNKS_PER_SECOND;
/** Captions are behind from the first backlog until it falls below the second. */
export const BEHIND_BACKLOG_SEC = 10;
export const CAUGHT_UP_BACKLOG_SEC = 5;

// Persistence.
export const PERSIST_AFTER_CHUNKS = 2 * CHUNKS_PER_SECOND;
/** About 215 kB, far below Android's 2 MB for a row. */
export const MAX_ROW_CHUNKS = 5 * CHUNKS_PER_SECOND;
/** How far the ack may advance before it is stored. */
export const CHECKPOINT_INTERVAL_CHUNKS = 5 * CHUNKS_PER_SECOND;
export const WRITE_RETRY_DELAY_MS = 2_000;

// Connection.
export const SOCKET_OPEN_TIMEOUT_MS = 10_000;
export const SERVER_SILENCE_TIMEOUT_MS = 5_000;
export const MIN_RECONNECT_DELAY_MS = 500;
export const MAX_RECONNECT_DELAY_MS = 15_000;
