export const hideFromAppSwitcher = () => () => {};
