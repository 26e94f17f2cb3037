import type {} from "@fastify/helmet";
import escapeHtml from "escape-html";
import type { FastifyReply } from "fastify";

export type Html = { readonly markup: string };
type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (Array.isArray(content)) return content.map(render).join("");
  if (content === false || content === null || content === undefined) return "";
  return typeof content === "object"
    ? content.markup
    : escapeHtml(String(content));
}

/** Markup in which every value is text, unless it came from `html` too. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: String.raw({ raw: parts }, ...values.map(render)) };
}

const style = html`<style>
  :root {
    color-scheme: light dark;
    font:
      16px/1.5 system-ui,
      sans-serif;
    --accent: #0e7490;
    --page: #f2f2f2;
    --muted: #666666;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --accent: #22d3ee;
      --page: #010101;
      --muted: #a3a3a3;
    }
  }
  body {
    max-width: 36rem;
    margin: 0 auto;
    padding: 24px 16px;
    background: var(--page);
    overflow-wrap: anywhere;
    word-break: keep-all;
  }
  img,
  video,
  audio {
    display: block;
    width: 100%;
  }
  img {
    height: auto;
  }
  .muted {
    color: var(--muted);
  }
  .button {
    display: block;
    margin-top: 12px;
    padding: 12px;
    border: 1px solid var(--accent);
    border-radius: 4px;
    background: var(--accent);
    color: var(--page);
    font-weight: 600;
    text-align: center;
    text-decoration: none;
  }
  .button.plain {
    background: none;
    color: var(--accent);
  }
</style>`;

type PageParts = { title: string; head?: Html; body: Html; status?: number };

export function sendPage(
  reply: FastifyReply,
  { title, head, body, status = 200 }: PageParts,
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="ko">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${head} ${style}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
  reply.helmet();
  return reply
    .code(status)
    .type("text/html; charset=utf-8")
    .header("Cache-Control", "no-store")
    .send(page.markup);
}
