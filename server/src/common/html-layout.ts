import Handlebars from 'handlebars';

const handlebars = Handlebars.create();

// Styles are inline and the layout is a table, because mail clients drop style sheets and flexbox.
handlebars.registerPartial({
  layout: `<!doctype html>
<html lang="en-IN">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:site_name" content="Mauka">
<meta property="og:title" content="{{title}}">
<title>{{title}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F4F6FA;color:#14171F;font:15px/22px Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:560px;table-layout:fixed">
<tr><td style="padding:0 4px 16px;font-size:20px;font-weight:600">
<span style="display:inline-block;width:36px;margin-right:8px;border-radius:10px;background:#2B55D4;color:#FFFFFF;line-height:36px;text-align:center" aria-hidden="true">M</span>Mauka
</td></tr>
<tr><td style="padding:24px;border:1px solid #DFE4EE;border-radius:14px;background:#FFFFFF;overflow-wrap:anywhere">
<h1 style="margin:0 0 12px;font-size:22px;line-height:28px;font-weight:600">{{title}}</h1>
{{> @partial-block}}
</td></tr>
</table>
</body>
</html>`,
  buttonStyle:
    'display:inline-block;padding:14px 24px;border:0;border-radius:12px;background:#2B55D4;color:#FFFFFF;font:inherit;font-weight:600;text-decoration:none',
  linkStyle: 'display:inline-block;line-height:44px',
  captionStyle: 'color:#5A6378;font-size:13px;line-height:18px',
});

/** Compiles a Handlebars `body` inside the branded layout of e-mails and public pages. Values are HTML-escaped. */
export function compileHtmlTemplate<Values>(body: string): Handlebars.TemplateDelegate<Values & { title: string }> {
  return handlebars.compile(`{{#> layout}}${body}{{/layout}}`);
}

export const renderMessagePage = compileHtmlTemplate<{ message: string }>('<p style="margin:0">{{message}}</p>');
