const DATABASE_URL = new URL(
  process.env.TEST_DATABASE_URL ?? 'postgresql://localhost:5432/tolka_test',
);
DATABASE_URL.pathname += '_e2e';

export const API_PORT = 8100;
export const PROCESSOR_PORT = 8101;
export const APP_PORT = 8102;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PROCESSOR_URL = `http://127.0.0.1:${PROCESSOR_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export const E2E_DATABASE_URL = DATABASE_URL.href;
export const E2E_REDIS_URL = process.env.TEST_REDIS_URL ?? 'redis://localhost:6379/1';
