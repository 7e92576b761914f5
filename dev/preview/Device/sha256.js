export function startSha256() {
  const parts = [];
  return {
    add: (bytes) => parts.push(bytes),
    finish: async () =>
      new Uint8Array(await crypto.subtle.digest('SHA-256', await new Blob(parts).arrayBuffer())),
  };
}
