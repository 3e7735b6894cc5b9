/** How the Messages extension asks its container to open Settings. app.config.ts has the scheme. */
export const SETTINGS_LINK = 'quipsake://settings';
