import { html, type Html } from "../http";
import { LINK_MINUTES } from "./magicLinks";

// The reader's language is not known here, so each text is in Korean and English.
// None quotes the name that was given: anyone may ask for a mail to any address.

export const linkTitle = "들판 로그인 · Sign in to Deulpan";

const notAsked = `요청한 적이 없다면 이 메일은 무시하세요.
If you did not ask for it, ignore this mail.
`;

export function linkMail(url: string): string {
  return `아래 링크를 열어 들판에 로그인하세요. ${LINK_MINUTES}분 안에 한 번만 쓸 수 있습니다.
Open this link to sign in to Deulpan. It works once, within ${LINK_MINUTES} minutes.

${url}

${notAsked}`;
}

export const noAccountMail = `이 주소로 들판 로그인 링크를 요청했지만, 가입된 계정이 없습니다. 앱에서 먼저 가입해 주세요.
A sign-in link was requested for this address, but it has no Deulpan account. Sign up in the app first.

${notAsked}`;

export function linkPage(token: string): Html {
  const query = new URLSearchParams({ token }).toString();
  return html`<h1>들판 로그인</h1>
    <p class="muted" lang="en">Sign in to Deulpan</p>
    <a class="button" href="deulpan://sign-in?${query}">
      앱에서 열기 · Open the app
    </a>
    <a class="button plain" href="/app/sign-in?${query}">
      브라우저에서 계속 · Continue in this browser
    </a>`;
}

export const spentLinkPage = html`<h1>쓸 수 없는 링크입니다</h1>
  <p>만료되었거나 이미 사용했습니다. 앱에서 새 링크를 요청하세요.</p>
  <p class="muted" lang="en">
    This link has expired or was already used. Ask for a new one in the app.
  </p>`;
