/** The app's tokens as one inline style sheet. */
export const STYLES = `
:root {
  color-scheme: light dark;
  --text: #0f172a; --secondary: #475569; --surface: #fff; --background: #f8fafc;
  --inverse: #0f172a; --divider: #e2e8f0; --accent: #ffb800; --link: #b45309;
  --success: #065f46; --success-fill: #d1fae5;
  --attention: #92400e; --attention-fill: #fef3c7;
  --error: #991b1b; --error-fill: #fee2e2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --text: #f8fafc; --secondary: #cbd5e1; --surface: #0f172a; --background: #080e1c;
    --inverse: #1e293b; --divider: #2b384e; --link: #ffb800;
    --success: #a7f3d0; --success-fill: #0c4034;
    --attention: #fcd34d; --attention-fill: #43320f;
    --error: #fecaca; --error-fill: #531d24;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.55 'Noto Sans', system-ui, sans-serif;
}
h1 { margin: 0 0 8px; font-size: 1.6rem; line-height: 1.35; font-weight: 800; }
h2 {
  margin: 0 0 8px; padding-left: 10px; border-left: 4px solid var(--accent);
  font-size: 1.125rem; font-weight: 800;
}
p { margin: 0 0 12px; }
a { color: var(--link); }
:focus-visible { outline: 3px solid currentColor; outline-offset: 2px; }
header { background: var(--inverse); color: #f8fafc; border-bottom: 4px solid var(--accent); }
header > div, main { max-width: 40rem; margin: 0 auto; padding: 12px 20px; }
header > div { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 16px; }
main { padding-block: 28px; }
.brand { display: flex; align-items: center; gap: 12px; min-height: 48px; font-weight: 800; }
.brand svg { flex: none; }
header nav { display: flex; flex-wrap: wrap; gap: 16px; }
header nav a { display: flex; align-items: center; min-width: 32px; min-height: 48px; color: inherit; }
header nav a[aria-current] { color: var(--accent); font-weight: 700; text-decoration: none; }
.card { margin: 16px 0; padding: 16px; background: var(--surface); border: 1px solid var(--divider); border-radius: 12px; }
.secondary { color: var(--secondary); }
.caption { color: var(--secondary); font-size: 0.875rem; }
.centered { text-align: center; }
.rows { margin: 0; }
.rows > div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; padding: 12px 0; }
.rows > div + div { border-top: 1px solid var(--divider); }
.rows dt { color: var(--secondary); }
.rows dd { margin: 0; font-weight: 600; }
.result-icon { width: 104px; height: 104px; margin-bottom: 12px; padding: 26px; border-radius: 50%; }
.success { color: var(--success); background: var(--success-fill); }
.attention { color: var(--attention); background: var(--attention-fill); }
.error { color: var(--error); background: var(--error-fill); }
.breadcrumbs { display: flex; flex-wrap: wrap; align-items: center; gap: 0 8px; margin: -16px 0 4px; color: var(--secondary); }
.breadcrumbs a { padding-block: 12px; }
.group { margin-top: 28px; }
.group h2 a { color: inherit; text-decoration-color: var(--accent); text-underline-offset: 5px; }
.services { display: grid; gap: 12px; margin: 16px 0 0; padding: 0; list-style: none; }
.services a { display: flex; align-items: center; justify-content: space-between; gap: 16px; margin: 0; color: inherit; text-decoration: none; }
.services a:hover { border-color: var(--text); }
.services strong { display: block; }
.services svg { flex: none; color: var(--secondary); }
.list { margin: 0; padding-left: 24px; }
.list li { padding: 6px 0 6px 4px; }
.button { display: block; margin-bottom: 16px; padding: 16px; border-radius: 8px; background: var(--accent); color: #0f172a; font-weight: 800; text-decoration: none; }
.button:focus-visible { outline-color: var(--text); }
.notice { margin: 16px 0; padding: 16px; border-radius: 12px; font-weight: 600; }
`;
