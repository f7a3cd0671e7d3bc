import { compileHtmlTemplate } from '../common/html-layout.js';
import type { MailMessage } from '../mail/mailer.js';

const renderHtml = compileHtmlTemplate<{ code: string; instruction: string; warning: string }>(`
<p style="margin:0">{{instruction}}</p>
<p style="margin:20px 0;padding:18px 0;border-radius:12px;background:#E8EEFF;color:#2346B3;font-size:32px;line-height:38px;font-weight:600;letter-spacing:8px;text-align:center">{{code}}</p>
<p style="margin:0;{{> captionStyle}}">{{warning}}</p>`);

export function createSignInCodeMail(email: string, code: string, ttlMinutes: number): MailMessage {
  const subject = `${code} is your Mauka sign-in code`;
  const instruction = `Enter this code in the app within ${ttlMinutes} minutes.`;
  const warning = 'Never share this code. If you did not ask for it, you can ignore this e-mail.';

  return {
    to: email,
    subject,
    text: [`${subject}.`, instruction, warning].join('\n\n'),
    html: renderHtml({ title: 'Your sign-in code', code, instruction, warning }),
  };
}
