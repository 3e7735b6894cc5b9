export type { ColorRole, Theme } from './colors';
export * from './corner';
export * from './elevation';
export * from './motion';
export * from './size';
export * from './space';
export * from './theme';
export * from './typeScale';
