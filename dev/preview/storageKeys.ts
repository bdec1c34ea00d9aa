// Where the preview keeps data in localStorage. Playwright tests seed the same keys.
export const USER_KEY_PREFIX = 'tsela:user:';
export const TOKEN_KEY = 'tsela:token';
export const NOTIFICATION_PERMISSION_KEY = 'tsela:notificationPermission';
