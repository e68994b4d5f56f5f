import type { ComponentType } from 'react';
import * as screens from './later-screens';

/** A phone has every screen in its bundle. */
export const later = (name: keyof typeof screens): ComponentType => screens[name];

export const unhurried = (name: keyof typeof screens): ComponentType => later(name);

export function fetchLaterScreens(): void {}
