import { compileHtmlTemplate } from '../common/html-layout.js';
import type { MailMessage } from '../mail/mailer.js';

interface JobAlertContent {
  subject: string;
  title: string;
  jobs: { title: string; companyName: string; facts: string; url: string }[];
  unsubscribeUrl: string;
}

const REASON = 'You get this e-mail because you set up a job alert in Mauka.';

const renderHtml = compileHtmlTemplate<JobAlertContent>(`
{{#each jobs}}
<div style="margin-top:12px;padding:14px 14px 4px;border:1px solid #DFE4EE;border-radius:14px;background:#F4F6FA">
<div style="font-size:16px;font-weight:600">{{title}}</div>
<div>{{companyName}}</div>
<div style="margin-top:4px;{{> captionStyle}}">{{facts}}</div>
<a href="{{url}}" style="{{> linkStyle}};color:#2B55D4;font-weight:600;text-decoration:none">View job</a>
</div>
{{/each}}
<p style="margin:20px 0 0;{{> captionStyle}}">${REASON}<br><a href="{{unsubscribeUrl}}" style="{{> linkStyle}};color:#5A6378">Unsubscribe</a></p>`);

export function createJobAlertMail(email: string, content: JobAlertContent): MailMessage {
  const { subject, title, jobs, unsubscribeUrl } = content;
  const jobParagraphs = jobs.map((job) => `${job.title} at ${job.companyName}\n${job.facts}\n${job.url}`);

  return {
    to: email,
    subject,
    text: [title, ...jobParagraphs, `${REASON}\nUnsubscribe: ${unsubscribeUrl}`].join('\n\n'),
    html: renderHtml(content),
    unsubscribeUrl,
  };
}
