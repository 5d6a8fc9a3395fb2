/** `title` and `body` are our own markup, never a user's text. */
export function plainPage(title: string, body: string): Response {
  const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark light">
<title>${title}</title>
<main style="font: 16px/1.5 system-ui; max-width: 36rem; margin: auto; padding: 1rem">
<h1>${title}</h1>
${body}
</main>
</html>`;
  return new Response(page, { headers: { 'content-type': 'text/html; charset=utf-8' } });
}
