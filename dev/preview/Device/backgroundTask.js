// A browser runs nothing once its page has closed.
export function defineBackgroundTask() {}

export async function scheduleBackgroundTask() {}
