import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@charmade/contract/sessions';

import type { Mail } from '../adapters/mailer';

const INSTRUCTION = `Enter it to sign in. It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const WARNING = "Keep it to yourself: we'll never ask you for it. If you didn't ask for a code, ignore this email.";
const FOOTER_TEXT = 'Skip the small talk. Act it out.';

/** Mail clients ignore style sheets, so the HTML uses a table and inline styles. It loads nothing remote. */
export function createSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Charmade code`,
    text: [`Your Charmade code is ${code}`, INSTRUCTION, WARNING, `Charmade\n${FOOTER_TEXT}\n`].join('\n\n'),
    html: `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Charmade code</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#FFF8F5;color:#26121F;font-family:Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" width="100%" cellspacing="0" style="max-width:440px">
      <tr><td style="padding:0 8px 16px;color:#C81E55;font-size:24px;font-weight:700">Charmade</td></tr>
      <tr>
        <td style="padding:28px;border-radius:28px;background:#FFFFFF">
          <h1 style="margin:0 0 16px;font-size:24px">Here's your code</h1>
          <p style="margin:0 0 16px;padding:20px 0;border-radius:12px;background:#FFE0E7;font-size:36px;
            font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
          <p style="margin:0 0 12px;font-size:16px;line-height:22px">${INSTRUCTION}</p>
          <p style="margin:0;color:#6B5563;font-size:14px;line-height:20px">${WARNING}</p>
        </td>
      </tr>
      <tr><td style="padding:16px 8px;color:#6B5563;font-size:14px">${FOOTER_TEXT}</td></tr>
    </table>
  </body>
</html>`,
  };
}
