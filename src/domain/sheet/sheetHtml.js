const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const paperFor = country =>
  LETTER_COUNTRIES.includes(country) ? 'letter' : 'a4';

const escaped = text =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const STYLE = `
  body { margin: 0; color: #2b2d42; font: 11pt/1.35 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
  .kind { margin: 0; color: #636363; }
  h1 { margin: 0 0 8pt; padding-bottom: 6pt; border-bottom: 3pt solid #ffb048; font-size: 20pt; }
  h2 { margin: 14pt 0 4pt; font-size: 13pt; break-after: avoid; }
  table { width: 100%; margin-bottom: 12pt; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  td, th { padding: 4pt 12pt 4pt 0; border-bottom: 0.5pt solid #d4d4d4; text-align: left; vertical-align: top; }
  th { border-bottom: 1pt solid #2b2d42; font-size: 13pt; }
  td + td { font-weight: bold; }
  th:first-child { width: 60%; }
  .facts td:first-child { width: 22%; color: #636363; }
  .notes { margin: 0 0 12pt; white-space: pre-wrap; unicode-bidi: plaintext; }
`;

const rowOf = (tag, cells) =>
  `<tr>${cells.map(text => `<${tag} dir="auto">${escaped(text)}</${tag}>`).join('')}</tr>`;

const rowsOf = pairs =>
  pairs.map(({label, value}) => rowOf('td', [label, value])).join('');

// A table's head repeats on each page, so a long recipe stays named.
const partOf = ({name, servings, lines}) =>
  `<table><thead>${rowOf('th', [name, servings])}</thead><tbody>${rowsOf(lines)}</tbody></table>`;

const notesOf = ({label, value}) =>
  `<h2>${escaped(label)}</h2><p class="notes" dir="auto">${escaped(value)}</p>`;

// The PDF renderer is a web view that could run scripts and reach the network.
// Every value is escaped, and the policy forbids both anyway.
export const sheetHtml = (
  {kind, title, facts, parts, notes},
  paper,
) => `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escaped(title)}</title>
<style>@page { size: ${paper}; margin: 16mm; @bottom-right { content: counter(page) ' / ' counter(pages); color: #636363; font: 9pt sans-serif; } }${STYLE}</style>
</head>
<body>
<p class="kind">${escaped(kind)}</p>
<h1 dir="auto">${escaped(title)}</h1>
<table class="facts">${rowsOf(facts)}</table>
${notes ? notesOf(notes) : ''}
${parts.map(partOf).join('\n')}
</body>
</html>`;
