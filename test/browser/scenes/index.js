import { captureTours } from './capture';
import { cardTours } from './cards';
import { hallTours } from './hall';
import { settingsTours } from './settings';

/**
 * Every screen, sheet, dialog and panel, for the accessibility test and the screenshots.
 * A tour is one visit to the app, and each of its scenes carries on from the one before.
 * A scene that passes by itself, such as a toast, returns a function that brings it back.
 */
export const TOURS = { ...hallTours, ...captureTours, ...cardTours, ...settingsTours };
