// Reads the packet's markup as an accountant reads the page.
import { decode } from 'html-entities';

import { createPacket } from '@/domain/export/packet/createPacket';
import { renderHtml } from '@/domain/export/packet/renderHtml';

import { TODAY } from './createTestStore';

export function renderPacket(books, { year = 2026, today = TODAY, names = [] } = {}) {
  return renderHtml(createPacket(books, year, today, names));
}

function readText(markup) {
  return decode(markup.replace(/<small>/g, ' | ').replace(/<[^>]*>/g, ''));
}

/** Returns the non-empty cells of each body row in the section whose title starts with `title`. */
export function readRows(html, title) {
  const section = html.split('<section').find((markup) => markup.includes(`</span>${title}`));
  return [...section.matchAll(/<tr[^>]*>(<td.*?)<\/tr>/gs)].map(([, row]) =>
    [...row.matchAll(/<td[^>]*>(.*?)<\/td>/gs)].map(([, cell]) => readText(cell)).filter(Boolean),
  );
}
