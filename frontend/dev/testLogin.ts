/** The account that the fake server and the backend's dev entry both start with. */
export const TEST_LOGIN = { email: 'demo@example.com', password: 'tolka-demo' };
