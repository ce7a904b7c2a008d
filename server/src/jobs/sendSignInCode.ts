import { LIMITS } from '../catalog/limits.ts';
import type { Dependencies } from '../dependencies.ts';
import { findUsableCode } from '../routes/auth/queries.ts';

/** Sends nothing when the code expired while the SMTP server was unavailable. */
export async function sendSignInCode(
  { database, clock, mailer }: Dependencies,
  { signInCodeId }: { signInCodeId: string },
): Promise<void> {
  const signInCode = await findUsableCode(database, signInCodeId, clock.getCurrentTime());
  if (!signInCode) {
    return;
  }
  await mailer.sendMail({
    to: signInCode.email,
    subject: `${signInCode.code} is your Runback code`,
    text: [
      `Your Runback sign-in code is ${signInCode.code}.`,
      `It works once, for the next ${LIMITS.signIn.codeLifetimeMinutes} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  });
}
