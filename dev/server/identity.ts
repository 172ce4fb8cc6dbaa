export const SERVER_NAME = 'Main Stand';
export const SERVER_HOST = '127.0.0.1';
export const SERVER_VERSION = '1.4.0';
export const TEST_PIN = '407913';
