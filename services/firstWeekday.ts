import {getCalendars} from 'expo-localization';

/** From 0 for Sunday, where Expo counts from 1. Monday if the device does not say. */
export const firstWeekday = (getCalendars()[0].firstWeekday ?? 2) - 1;
