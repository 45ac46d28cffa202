import {decimalsOf} from '@leadline/domain';
import sharp from 'sharp';

export interface Receipt {
  seller: string;
  /** Prices by what was bought. */
  items: Record<string, number>;
}

const COLUMNS = 24;
const LINE_HEIGHT = 58;

export function totalOf(receipts: Receipt[], currency: string): number {
  const prices = receipts.flatMap(({items}) => Object.values(items));
  return Number(prices.reduce((sum, price) => sum + price).toFixed(decimalsOf(currency)));
}

/** A till receipt photographed on a table, as a JPEG. The same receipt gives the same bytes. */
export function drawReceipt(receipt: Receipt, date: string, currency: string): Promise<Buffer> {
  const total = totalOf([receipt], currency);
  const serial = 1000 + (Math.round(total * 731) % 9000);
  const priced = (label: string, price: number) =>
    label + price.toFixed(decimalsOf(currency)).padStart(COLUMNS - label.length);
  const bold = (text: string) => `<tspan font-weight="bold">${text}</tspan>`;
  const rule = '-'.repeat(COLUMNS);
  const lines = [
    bold(receipt.seller.toUpperCase()),
    `Receipt ${serial}`,
    date.split('-').reverse().join('/'),
    rule,
    ...Object.entries(receipt.items).map(([label, price]) => priced(label, price)),
    rule,
    bold(priced(`TOTAL ${currency}`, total)),
    '',
    'Paid with thanks',
  ];
  const height = (lines.length + 3) * LINE_HEIGHT;
  const paper = `M-320 0h640v${height}${'l-10 12l-10 -12'.repeat(32)}z`;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="1120">
    <linearGradient id="table" x2="1" y2="1">
      <stop stop-color="#6d5c4b"/><stop offset="1" stop-color="#40352b"/>
    </linearGradient>
    <rect width="840" height="1120" fill="url(#table)"/>
    <g transform="translate(420 560) rotate(${(serial % 7) - 3}) translate(0 ${-height / 2})">
      <path d="${paper}" transform="translate(8 10)" fill-opacity="0.3"/>
      <path d="${paper}" fill="#faf8f2"/>
      <g font-family="DejaVu Sans Mono, Menlo, Consolas, monospace" font-size="38"
        text-anchor="middle" fill="#2b2b33" xml:space="preserve">
        ${lines.map((line, row) => `<text y="${(row + 2) * LINE_HEIGHT}">${line}</text>`).join('')}
      </g>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 70}).toBuffer();
}
