/** Lets tests, scenes and the browser's console do what a member would do outside the app. */
export function addControls(controls) {
  globalThis.phone = { ...globalThis.phone, ...controls };
}
