import type { ComponentType } from 'react';
import { SCREENS } from './later-screens';

/** A phone has every screen in its bundle. */
export const later = (name: keyof typeof SCREENS): ComponentType => SCREENS[name]();

export const unhurried = (name: keyof typeof SCREENS): ComponentType => later(name);

export function fetchLaterScreens(): void {}
