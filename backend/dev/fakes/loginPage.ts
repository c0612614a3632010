import escapeHtml from 'escape-html';

const STYLE = `
  body { margin: 0; padding: 72px 24px; font: 16px/1.5 system-ui, sans-serif; color: #1c2430; background: #f4f6f9 }
  h1 { margin: 0; font-size: 24px } p { margin: 4px 0 24px; color: #566070 }
  button, input { box-sizing: border-box; width: 100%; margin: 6px 0; padding: 14px 16px; border: 1px solid #d5dae2;
    border-radius: 12px; background: #fff; color: inherit; font: inherit; text-align: start }
  button { cursor: pointer; font-weight: 600 } small { display: block; font-weight: 400; color: #566070 }
  label { display: block; margin-top: 24px } .submit { background: #1c2430; color: #fff; text-align: center }`;

/** The test issuer's login form. It repeats the authorization request, with `login_hint` added. */
export function renderLoginPage(authorizationQuery: Record<string, unknown>): string {
  const hiddenFields = Object.entries(authorizationQuery)
    .map(
      ([name, value]) =>
        `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(String(value))}">`,
    )
    .join('');
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>Test ID</title><style>${STYLE}</style>
    <h1>Test ID</h1><p>A sign-in provider for development. It asks for no password.</p>
    <form>${hiddenFields}
      <button name="login_hint" value="meera">Meera Iyer<small>Weeks of journal, chats and a feed</small></button>
      <button name="login_hint" value="arjun_rao">Arjun Rao<small>Meera’s friend</small></button>
      <button name="login_hint" value="new_${Date.now()}">New account<small>Empty, starting at profile setup</small></button>
    </form>
    <form>${hiddenFields}
      <label>Any other login<input name="login_hint" required autocapitalize="none"></label>
      <button class="submit">Sign in</button>
    </form>`;
}
