import fs from 'node:fs/promises';
import { activationLink } from '#protocol/activation-link';
import { qrCodeOf } from '#server/qr-code';
import { templates } from '#server/pages/templates';
import { slipAsText } from './slips.js';

const QR_CODE_ID = 'activation@cabletow';

const readSheet = (name) =>
  fs.readFile(new URL(`../../../pages/assets/${name}.css`, import.meta.url), 'utf8');

export const lodgeQrCode = ({ lodgeNumber }) => qrCodeOf(activationLink(lodgeNumber));

/** A lodge's slips outside the pages: as a file to print, and as e-mail. */
export async function documentsOf(lodge) {
  const qrCode = await lodgeQrCode(lodge);
  const styles = await Promise.all(['theme', 'slips'].map(readSheet));
  const link = activationLink(lodge.lodgeNumber);

  return {
    printable: (slips) => templates.render('slips-alone', { slips, styles, qrCode }),

    mail: (slip) => ({
      subject: 'Your invitation to Cabletow',
      text: `${slipAsText(slip)}\nOn your phone, this link opens the app: ${link}\n`,
      html: templates.render('slips-alone', {
        slips: [slip],
        styles,
        link,
        qrCode: `cid:${QR_CODE_ID}`,
      }),
      attachments: [{ cid: QR_CODE_ID, filename: 'lodge-code.png', path: qrCode }],
    }),
  };
}
