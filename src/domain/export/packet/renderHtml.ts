import { encode } from 'html-entities';

import type { Cell, Column, Cover, PacketDocument, Row, Section, Table } from './document';
import { splitTable } from './pagination';
import { STYLE_SHEET } from './styleSheet';

/** Escapes `text`. Empty text renders nothing. */
function renderText(tagName: string, text: string | undefined, className?: string): string {
  return text ? `<${tagName}${renderClass(className)}>${encode(text)}</${tagName}>` : '';
}

function renderClass(className: string | false | undefined): string {
  return className ? ` class="${className}"` : '';
}

function renderCell(cell: Cell, column: Column): string {
  const content =
    typeof cell === 'string' ? encode(cell) : encode(cell.text) + renderText('small', cell.detail);
  return `<td${renderClass(column.isNumeric && 'numeric')}>${content}</td>`;
}

function renderTable(columns: readonly Column[], rows: readonly Row[]): string {
  const widths = columns.map((column) => `<col style="width: ${column.widthPercent}%">`);
  const labels = columns.map(
    (column) => `<th${renderClass(column.isNumeric && 'numeric')}>${encode(column.label)}</th>`,
  );
  const header = columns.some((column) => column.label) ? `<thead><tr>${labels.join('')}</tr></thead>` : '';
  const body = rows.map(({ cells, style }) => {
    const renderedCells = columns.map((column, index) => renderCell(cells[index] ?? '', column));
    return `<tr${renderClass(style)}>${renderedCells.join('')}</tr>`;
  });
  return `<table>${widths.join('')}${header}<tbody>${body.join('\n')}</tbody></table>`;
}

function renderTableParts(table: Table, sectionTitle: string, followsHeading: boolean): string[] {
  return splitTable(table, followsHeading).map((rows, index) => {
    const title = index === 0 ? table.title : `${table.title ?? sectionTitle}, continued`;
    return renderText('h3', title) + renderTable(table.columns, rows);
  });
}

function renderBlock(content: string): string {
  return `<div class="block">${content}</div>\n`;
}

/** The heading shares a block with the first table, so it is never left at the end of a page. */
function renderSection({ title, introduction, startsPage, tables }: Section, sectionIndex: number): string {
  const [firstPart = '', ...otherParts] = tables
    .filter((table) => table.rows.length > 0)
    .flatMap((table, index) => renderTableParts(table, title, index === 0));
  const heading = `<h2><span>${sectionIndex + 1}</span>${encode(title)}</h2>${renderText('p', introduction)}`;
  const blocks = [heading + firstPart, ...otherParts].map(renderBlock);
  return `<section${renderClass(startsPage && 'new-page')}>${blocks.join('')}</section>`;
}

function renderCover({ title, names, caption, highlights }: Cover): string {
  const tiles = highlights.map(({ label, value }) => `<div>${encode(label)}${renderText('b', value)}</div>`);
  return [
    renderText('p', 'Milepenny', 'brand'),
    renderText('h1', title),
    renderText('p', names.join(' · '), 'names'),
    renderText('p', caption),
    `<div class="highlights">${tiles.join('')}</div>`,
  ].join('');
}

/** Returns a self-contained page: no script, image, font file or link. */
export function renderHtml({ cover, sections }: PacketDocument): string {
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8">${renderText('title', cover.title)}<style>${STYLE_SHEET}</style></head>
<body>
${renderBlock(renderCover(cover))}${sections.map(renderSection).join('')}
</body>
</html>`;
}
