/** A PNG as a data: address. The library is loaded on first use, as most requests need none. */
export async function qrCodeOf(text) {
  const { default: qrCode } = await import('qrcode');
  return qrCode.toDataURL(text, { scale: 10 });
}
