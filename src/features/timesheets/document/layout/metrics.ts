// In CSS pixels. The style sheet draws with these, and the layout reckons heights from them.

/** A4 is 793 by 1122. iOS scales the width to the paper; the height left is the bottom margin. */
export const Page = {width: 792, height: 1080, margin: 48};

export const TEXT_WIDTH = Page.width - 2 * Page.margin;

export const Space = {rule: 1, heavyRule: 3, small: 6, medium: 12, large: 22, ink: 60};

export interface TextStyle {
  size: number;
  leading: number;
  bold: boolean;
}

export const Type = {
  title: {size: 24, leading: 28, bold: true},
  firm: {size: 17, leading: 22, bold: true},
  strong: {size: 13, leading: 18, bold: true},
  body: {size: 13, leading: 18, bold: false},
  label: {size: 11, leading: 16, bold: false},
  fine: {size: 10, leading: 14, bold: false},
} satisfies Record<string, TextStyle>;

/** The width of `span` out of `count` equal columns, with the gutters between them. */
export const columnWidth = (span: number, count: number) =>
  ((TEXT_WIDTH + Space.medium) * span) / count - Space.medium;
