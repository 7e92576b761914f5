/**
 * The PushChannel interface. The app names no vendor: a build that sets CABLETOW_PUSH_CHANNEL gets
 * that module in place of this one, and its default export has these methods.
 *
 * @typedef {object} PushChannel
 * @property {(lodgeId: string) => Promise<string>} register
 *   Resolves with the address to which that lodge's server sends this phone's pushes.
 * @property {(handler: (route: object) => Promise<void>) => void} onRoute
 *   Calls the handler with `{ lodgeId, itemType, itemId }` for each push that arrives.
 * @property {() => Promise<void>} unregister
 *   Stops all pushes. Called once no lodge on the phone wants them.
 */
export default null;
