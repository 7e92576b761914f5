// A browser cannot block screenshots.
export const blockScreenshots = () => () => {};
