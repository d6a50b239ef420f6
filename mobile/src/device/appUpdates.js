/** The app stores deliver updates to phones. */
export function watchAppUpdates() {}
