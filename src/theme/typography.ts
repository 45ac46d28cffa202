/** Each weight is its own family, named after its file, so no style sets `fontWeight`. */
export const Fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const Typography = {
  title: {fontFamily: Fonts.bold, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: Fonts.bold, fontSize: 17, lineHeight: 23},
  strong: {fontFamily: Fonts.semiBold, fontSize: 15, lineHeight: 21},
  label: {fontFamily: Fonts.medium, fontSize: 15, lineHeight: 21},
  body: {fontFamily: Fonts.regular, fontSize: 15, lineHeight: 21},
  captionStrong: {fontFamily: Fonts.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: Fonts.regular, fontSize: 13, lineHeight: 18},
  tag: {fontFamily: Fonts.semiBold, fontSize: 12, lineHeight: 16},
};
