// Browsers refuse to vibrate unless a tap has only just happened.
function stayStill(): void {}

export const haptics = { tap: stayStill, success: stayStill, warning: stayStill };
